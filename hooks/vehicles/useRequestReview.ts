import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type {
  ApproveVehicleRequestData,
  AssignmentOptions,
  Options,
  RejectVehicleRequestData,
  VehicleRequestResponse,
} from '@/services/api/generated';
import {
  approveVehicleRequestMutation,
  getAssignmentOptionsOptions,
  reassignVehicleRequestMutation,
  rejectVehicleRequestMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export type AssignmentAction = 'approve' | 'reassign';

export function useAssignmentOptions(requestId: string): UseQueryResult<AssignmentOptions> {
  return useQuery(getAssignmentOptionsOptions({ path: { request_id: requestId } }));
}

export function useAssignRequest(
  action: AssignmentAction,
): UseMutationResult<VehicleRequestResponse, Error, Options<ApproveVehicleRequestData>> {
  return useMutation(action === 'approve' ? approveVehicleRequestMutation() : reassignVehicleRequestMutation());
}

export function useRejectRequest(): UseMutationResult<
  VehicleRequestResponse,
  Error,
  Options<RejectVehicleRequestData>
> {
  return useMutation(rejectVehicleRequestMutation());
}
