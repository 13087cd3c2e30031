import type * as source from '@/locales/zh-CN/home';
import type { Translation } from '@/types/translation';

export const home: Translation<typeof source.home> = {
  welcome: 'Welcome to Heshu',
  adminBadge: 'Admin',
  pendingSign: 'To sign',
  unconfirmedMeetings: 'To confirm',
  todayMeals: 'Meals today',
  shortcuts: 'Shortcuts',
  officeAdministration: 'Office administration',
  generalAffairs: 'General affairs',
  setup: {
    title: 'Finish set-up so colleagues can sign in',
    done: 'Done',
    start: 'Add',
    admin: { title: 'Create an administrator', description: 'Keeps the directory and sends notices' },
    departments: { title: 'Add departments', description: 'The directory is grouped by them' },
    people: { title: 'Add people', description: 'One by one, or from a staff list' },
    affairsManager: { title: 'Name an affairs manager', description: 'Runs vehicles, dining and doors' },
  },
};
