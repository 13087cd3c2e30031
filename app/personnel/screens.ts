import type { ScreenRegistry } from '@/types/navigation';
import type { PersonnelRoutes } from '@/types/navigation/personnel';

import { AuthSessionsScreen } from './AuthSessionsScreen';
import { RosterImportScreen } from './RosterImportScreen';

export const personnelScreens: ScreenRegistry<PersonnelRoutes> = {
  RosterImport: RosterImportScreen,
  AuthSessions: AuthSessionsScreen,
};
