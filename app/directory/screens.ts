import type { ScreenRegistry } from '@/types/navigation';
import type { DirectoryRoutes } from '@/types/navigation/directory';

import { DepartmentAdminScreen } from './DepartmentAdminScreen';
import { DepartmentDetailScreen } from './DepartmentDetailScreen';
import { DepartmentFormScreen } from './DepartmentFormScreen';
import { DepartmentOrderScreen } from './DepartmentOrderScreen';
import { HandoverScreen } from './HandoverScreen';
import { PersonAdminScreen } from './PersonAdminScreen';
import { PersonCreateScreen } from './PersonCreateScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonEditScreen } from './PersonEditScreen';
import { PersonOrderScreen } from './PersonOrderScreen';

export const directoryScreens: ScreenRegistry<DirectoryRoutes> = {
  PersonDetail: PersonDetailScreen,
  DepartmentDetail: DepartmentDetailScreen,
  PersonAdmin: PersonAdminScreen,
  PersonCreate: PersonCreateScreen,
  PersonEdit: PersonEditScreen,
  DepartmentAdmin: DepartmentAdminScreen,
  DepartmentForm: DepartmentFormScreen,
  DepartmentOrder: DepartmentOrderScreen,
  PersonOrder: PersonOrderScreen,
  Handover: HandoverScreen,
};
