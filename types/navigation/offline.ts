export type OfflineRoutes = Record<never, never>;
