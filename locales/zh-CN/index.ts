import { access, accessErrors } from './access';
import { audit } from './audit';
import { auth, authErrors } from './auth';
import { clientErrors, common, commonErrors, dates, roles, tabs, validation } from './common';
import { dining, diningActionNames, diningErrors } from './dining';
import { directory, directoryErrors } from './directory';
import { documents, documentsActionNames, documentsErrors } from './documents';
import { home } from './home';
import { meetings, meetingsActionNames, meetingsErrors } from './meetings';
import { notifications, notificationsActionNames } from './notifications';
import { offline } from './offline';
import { personnel, personnelErrors } from './personnel';
import { profile } from './profile';
import { sms } from './sms';
import { vehicles, vehiclesActionNames, vehiclesErrors } from './vehicles';

export const zhCN = {
  common,
  dates,
  roles,
  tabs,
  validation,
  access,
  audit,
  auth,
  dining,
  directory,
  documents,
  home,
  meetings,
  notifications,
  offline,
  personnel,
  profile,
  sms,
  vehicles,
  actionNames: {
    ...diningActionNames,
    ...documentsActionNames,
    ...meetingsActionNames,
    ...notificationsActionNames,
    ...vehiclesActionNames,
  },
  errors: {
    ...clientErrors,
    ...commonErrors,
    ...accessErrors,
    ...authErrors,
    ...diningErrors,
    ...directoryErrors,
    ...documentsErrors,
    ...meetingsErrors,
    ...personnelErrors,
    ...vehiclesErrors,
  },
};
