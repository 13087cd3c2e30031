import type { ScreenRegistry } from '@/types/navigation';
import type { SmsRoutes } from '@/types/navigation/sms';

export const smsScreens: ScreenRegistry<SmsRoutes> = {};
