import { toIsoDate } from '@/utils/dates';

export interface EventRow<LogEvent> {
  event: LogEvent;
  date: string;
  startsDay: boolean;
  endsDay: boolean;
}

/** Mark where each Beijing day starts and ends in a sorted list of events. */
export function buildEventRows<LogEvent extends { at: string }>(events: LogEvent[]): EventRow<LogEvent>[] {
  const datedEvents = events.map((event) => ({ event, date: toIsoDate(event.at) }));
  return datedEvents.map(({ event, date }, index) => ({
    event,
    date,
    startsDay: datedEvents[index - 1]?.date !== date,
    endsDay: datedEvents[index + 1]?.date !== date,
  }));
}
