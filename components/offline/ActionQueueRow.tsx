export function ActionQueueRow(): null {
  return null;
}
