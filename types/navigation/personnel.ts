export type PersonnelRoutes = {
  RosterImport: undefined;
  AuthSessions: undefined;
};
