import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { toAgencyTime, type DateInput } from '@/utils/dates';

/** Return the Beijing month that is `monthCount` months after `input`, as `yyyy-MM`. */
export function shiftIsoMonth(input: DateInput, monthCount: number): string {
  return format(addMonths(toAgencyTime(input), monthCount), 'yyyy-MM');
}
