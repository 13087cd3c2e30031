import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { DeviceError } from '@/services/device/errors';
import type { CalendarEvent } from '@/services/device/types';

export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new DeviceError('calendar_permission_denied');
  }
  await createEventInCalendarAsync(event);
}
