export type DiningRoutes = {
  Dining: undefined;
  MenuEditor: undefined;
  MealCounts: undefined;
  /** Without `department`, it lists the diners of every department. */
  DinerList: { date: string; department?: { id: string | null; name: string } };
};
