export function AuthSessionsRow(): null {
  return null;
}
