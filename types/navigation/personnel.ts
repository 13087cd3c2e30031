export type PersonnelRoutes = Record<never, never>;
