export type DirectoryRoutes = {
  PersonAdmin: undefined;
  DepartmentAdmin: undefined;
};
