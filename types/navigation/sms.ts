export type SmsRoutes = {
  SmsUsage: undefined;
  AgencySettings: undefined;
};
