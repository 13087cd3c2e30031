import type * as source from '@/locales/zh-CN/home';
import type { Translation } from '@/types/translation';

export const home: Translation<typeof source.home> = {
  welcome: 'Welcome to Heshu',
  adminBadge: 'Admin',
  pendingSign: 'To sign',
  unconfirmedMeetings: 'To confirm',
  todayMeals: 'Meals today',
  showPass: 'Show door pass',
  offlineMessage: 'Reconnect to see your tasks',
  loadFailedMessage: 'Tasks unavailable',
  shortcuts: 'Shortcuts',
  officeAdministration: 'Office administration',
  generalAffairs: 'General affairs',
  setup: {
    title: 'Set up your agency',
    done: 'Done',
    start: 'Add',
    admin: { title: 'Create an admin', description: 'Manages the directory' },
    departments: { title: 'Add departments', description: 'To organize people' },
    people: { title: 'Add people', description: 'One by one or from a file' },
    affairsManager: { title: 'Pick an affairs manager', description: 'For cars, meals and doors' },
  },
};
