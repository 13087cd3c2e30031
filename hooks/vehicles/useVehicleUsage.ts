import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFileExport } from '@/hooks/useFileExport';
import { exportVehicleUsage, type VehicleUsage } from '@/services/api/generated';
import { getVehicleUsageOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useVehicleUsage(month: string): UseQueryResult<VehicleUsage> {
  return useQuery(getVehicleUsageOptions({ query: { month } }));
}

export function useVehicleUsageExport(month: string): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportVehicleUsage({ ...options, query: { month } }));
}
