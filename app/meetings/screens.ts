import type { ScreenRegistry } from '@/types/navigation';
import type { MeetingsRoutes } from '@/types/navigation/meetings';

export const meetingsScreens: ScreenRegistry<MeetingsRoutes> = {};
