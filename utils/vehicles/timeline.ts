import { millisecondsInHour } from 'date-fns/constants';

import { getInstantAtHour, type DateInput } from '@/utils/dates';

import type { Period } from './period';

/** Fractional hours from the start of a Beijing day. */
interface HourRange {
  startHour: number;
  endHour: number;
}

export type TimelineAxis = HourRange & { labelledHours: number[] };
type TimelineBlock<Request> = HourRange & { request: Request };

const OFFICE_HOURS: HourRange = { startHour: 8, endHour: 18 };
const MAX_AXIS_INTERVAL_COUNT = 6;

export function getHourOfDay(instant: DateInput, date: string): number {
  return (new Date(instant).getTime() - getInstantAtHour(date, 0).getTime()) / millisecondsInHour;
}

/** Return the part of each request that falls on `date`. An early completion shortens its block. */
export function getDayBlocks<Request extends Period & { completedAt: string | null }>(
  requests: Request[],
  date: string,
): TimelineBlock<Request>[] {
  return requests
    .map((request) => ({
      request,
      startHour: Math.max(0, getHourOfDay(request.startAt, date)),
      endHour: Math.min(
        24,
        getHourOfDay(request.endAt, date),
        getHourOfDay(request.completedAt ?? request.endAt, date),
      ),
    }))
    .filter((block) => block.endHour > block.startHour);
}

/** Return office hours, widened to contain `blocks`, and the evenly spaced hours that are labelled. */
export function getTimelineAxis(blocks: HourRange[]): TimelineAxis {
  const twoHourAxis = buildAxis(blocks, 2);
  return twoHourAxis.labelledHours.length - 1 <= MAX_AXIS_INTERVAL_COUNT ? twoHourAxis : buildAxis(blocks, 4);
}

/** Return the position of `hour` on `axis`, from 0 to 100. */
export function getAxisPercent(hour: number, axis: HourRange): number {
  return ((hour - axis.startHour) / (axis.endHour - axis.startHour)) * 100;
}

function buildAxis(blocks: HourRange[], stepHours: number): TimelineAxis {
  const ranges = [OFFICE_HOURS, ...blocks];
  const startHour = Math.floor(Math.min(...ranges.map((range) => range.startHour)) / stepHours) * stepHours;
  const endHour = Math.ceil(Math.max(...ranges.map((range) => range.endHour)) / stepHours) * stepHours;
  const labelCount = (endHour - startHour) / stepHours + 1;
  return {
    startHour,
    endHour,
    labelledHours: Array.from({ length: labelCount }, (_, index) => startHour + index * stepHours),
  };
}
