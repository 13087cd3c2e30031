import type { ScreenRegistry } from '@/types/navigation';
import type { SmsRoutes } from '@/types/navigation/sms';

import { AgencySettingsScreen } from './AgencySettingsScreen';
import { SmsUsageScreen } from './SmsUsageScreen';

export const smsScreens: ScreenRegistry<SmsRoutes> = {
  SmsUsage: SmsUsageScreen,
  AgencySettings: AgencySettingsScreen,
};
