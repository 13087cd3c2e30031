export const meetingActions = {};
