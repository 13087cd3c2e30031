export type SmsRoutes = Record<never, never>;
