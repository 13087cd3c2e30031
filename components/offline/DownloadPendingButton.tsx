export function DownloadPendingButton(): null {
  return null;
}
