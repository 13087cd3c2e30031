import type { ScreenRegistry } from '@/types/navigation';
import type { DirectoryRoutes } from '@/types/navigation/directory';

import { DepartmentAdminScreen } from './DepartmentAdminScreen';
import { PersonAdminScreen } from './PersonAdminScreen';

export const directoryScreens: ScreenRegistry<DirectoryRoutes> = {
  PersonAdmin: PersonAdminScreen,
  DepartmentAdmin: DepartmentAdminScreen,
};
