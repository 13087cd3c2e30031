export type VehiclesRoutes = Record<never, never>;
