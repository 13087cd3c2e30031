export type DiningRoutes = {
  Dining: undefined;
};
