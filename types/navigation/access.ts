export type AccessRoutes = Record<never, never>;
