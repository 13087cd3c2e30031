import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { updateAgencySettings, type AgencySettingsResponse, type AgencySettingsUpdate } from '@/services/api/generated';
import { getAgencySettingsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useAgencySettings(): UseQueryResult<AgencySettingsResponse> {
  return useQuery(getAgencySettingsOptions());
}

export function useUpdateAgencySettings(): UseMutationResult<unknown, Error, AgencySettingsUpdate> {
  return useMutation({ mutationFn: (changes) => updateAgencySettings({ body: changes }) });
}
