export type AuditRoutes = Record<never, never>;
