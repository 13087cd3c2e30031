import type * as source from '@/locales/zh-CN/common';
import type { Translation } from '@/types/translation';

export const common: Translation<typeof source.common> = {
  appName: 'Heshu',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  confirm: 'Confirm',
  acknowledge: 'OK',
  save: 'Save',
  saved: 'Saved',
  savedOffline: 'Saved. It will be sent when you reconnect.',
  edit: 'Edit',
  delete: 'Delete',
  clear: 'Clear',
  select: 'Select',
  export: 'Export',
  more: 'More actions',
  retry: 'Retry',
  loading: 'Loading',
  loadFailed: 'Could not load',
  unavailable: 'Not available',
  loadMore: 'Load more',
  online: 'Online',
  offline: 'Offline',
  offlineTitle: 'You are offline',
  offlineMessage: 'This is not saved on your phone. It loads when you reconnect.',
  waitingToSync: 'Waiting',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered will not be saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  listSeparator: ', ',
  leader: 'Leader',
  personCount: '{{count}} people',
  personCount_one: '1 person',
  callPerson: 'Call {{name}}',
  cannotCall: 'Cannot place the call',
  cannotText: 'Cannot open messages',
  copyPhone: 'Copy number',
  phoneCopied: 'Number copied',
  filters: {
    allDates: 'All dates',
    allPeople: 'Everyone',
    byDate: 'Filter by date',
    byPerson: 'Filter by person',
    clear: 'Clear filter: {{value}}',
    clearAll: 'Clear filters',
  },
  reorder: {
    hint: 'Drag a handle, or tap it to choose a position',
    handle: 'Move {{name}}',
    moveToTop: 'Move to top',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToBottom: 'Move to bottom',
  },
};

export const tabs: Translation<typeof source.tabs> = {
  home: 'Home',
  documents: 'Documents',
  meetings: 'Meetings',
  directory: 'Directory',
  profile: 'Me',
};

export const roles: Translation<typeof source.roles> = {
  staff: 'Staff',
  officeAdmin: 'Office admin',
  affairsManager: 'Affairs manager',
};

export const dates: Translation<typeof source.dates> = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  // No-break spaces keep a day on one line.
  dayPattern: 'MMM\u00a0d',
  otherYearDayPattern: 'MMM\u00a0d,\u00a0yyyy',
  fullDayPattern: 'MMM d, yyyy',
  monthPattern: 'MMMM yyyy',
  dayWithWeekday: '{{weekday}}, {{day}}',
  dayAndTime: '{{day}}, {{time}}',
  previous: { week: 'Previous week', month: 'Previous month' },
  next: { week: 'Next week', month: 'Next month' },
};

export const validation: Translation<typeof source.validation> = {
  required: 'This is required',
  invalid: 'This format is not valid',
  phone: 'A number has 11 digits and starts with 1',
  minLength: 'At least {{limit}} characters',
  maxLength: 'At most {{limit}} characters',
  minimum: 'At least {{limit}}',
  maximum: 'At most {{limit}}',
  minItems: 'Add at least {{limit}}',
  maxItems: 'At most {{limit}} are allowed',
};

export const commonErrors: Translation<typeof source.commonErrors> = {
  unauthenticated: 'You were signed out. Sign in again.',
  forbidden: 'You do not have permission to do this',
  not_found: 'This does not exist, or you can no longer see it',
  validation_failed: 'Something you entered is not valid. Check it and try again.',
  request_too_large: 'A file cannot be larger than 20 MB',
  id_conflict: 'This conflicts with an existing record. Enter it again.',
  database_unavailable: 'The server is unavailable. Try again shortly.',
  storage_full: 'The server’s storage is full. Contact your administrator.',
  internal_error: 'The server had a problem. Try again shortly.',
};

export const clientErrors: Translation<typeof source.clientErrors> = {
  connection_needed: 'This needs connection. Check your network and try again.',
  server_unavailable: 'Cannot reach the server. Try again shortly.',
  camera_permission_denied: 'Allow Heshu to use the camera in your phone’s settings',
  calendar_permission_denied: 'Allow Heshu to use the calendar in your phone’s settings',
  download_failed: 'The file could not be downloaded. Check your connection and try again.',
  attachment_missing: 'The attachment is no longer on this phone. Choose the file and send it again.',
  unknown: 'That did not work. Try again.',
};
