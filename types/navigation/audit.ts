export type AuditRoutes = {
  AuditLog: undefined;
};
