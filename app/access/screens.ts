import type { ScreenRegistry } from '@/types/navigation';
import type { AccessRoutes } from '@/types/navigation/access';

import { AccessLogScreen } from './AccessLogScreen';
import { AccessPassScreen } from './AccessPassScreen';
import { DoorDetailScreen } from './DoorDetailScreen';
import { DoorListScreen } from './DoorListScreen';
import { ReaderKeyScreen } from './ReaderKeyScreen';

export const accessScreens: ScreenRegistry<AccessRoutes> = {
  AccessPass: AccessPassScreen,
  DoorList: DoorListScreen,
  DoorDetail: DoorDetailScreen,
  ReaderKey: ReaderKeyScreen,
  AccessLog: AccessLogScreen,
};
