import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { VehicleSchedule } from '@/services/api/generated';
import { listVehicleSchedulesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getWeekStart } from '@/utils/dates';

/** Return the schedules of the week that contains `date`. Its seven days share one query. */
export function useVehicleSchedules(date: string): UseQueryResult<VehicleSchedule[]> {
  return useQuery(listVehicleSchedulesOptions({ query: { date: getWeekStart(date) } }));
}
