export type NotificationsRoutes = {
  NotificationList: undefined;
};
