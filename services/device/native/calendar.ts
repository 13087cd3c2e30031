import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { CalendarEvent } from '@/services/device/types';

export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  await createEventInCalendarAsync(event);
}
