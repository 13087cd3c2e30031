export type OfflineRoutes = {
  ActionQueue: undefined;
};
