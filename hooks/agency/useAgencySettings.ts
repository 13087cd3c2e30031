import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { AgencySettingsResponse, Options, UpdateAgencySettingsData } from '@/services/api/generated';
import {
  getAgencySettingsOptions,
  updateAgencySettingsMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useAgencySettings(): UseQueryResult<AgencySettingsResponse> {
  return useQuery(getAgencySettingsOptions());
}

export function useUpdateAgencySettings(): UseMutationResult<
  AgencySettingsResponse,
  Error,
  Options<UpdateAgencySettingsData>
> {
  return useMutation(updateAgencySettingsMutation());
}
