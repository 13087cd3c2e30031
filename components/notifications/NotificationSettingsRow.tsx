export function NotificationSettingsRow(): null {
  return null;
}
