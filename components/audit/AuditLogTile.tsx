export function AuditLogTile(): null {
  return null;
}
