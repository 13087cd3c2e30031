import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  approveVehicleRequest,
  correctOdometerReadings,
  reassignVehicleRequest,
  rejectVehicleRequest,
  type AssignmentOptions,
  type OdometerReadings,
  type VehicleAssignment,
  type VehicleRequestRejection,
} from '@/services/api/generated';
import { getAssignmentOptionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

export type AssignmentAction = 'approve' | 'reassign';

export function useAssignmentOptions(requestId: string): UseQueryResult<AssignmentOptions> {
  return useQuery(getAssignmentOptionsOptions({ path: { request_id: requestId } }));
}

export function useAssignRequest(
  requestId: string,
  action: AssignmentAction,
): UseMutationResult<unknown, Error, VehicleAssignment> {
  const { t } = useTranslation();
  const sendAssignment = action === 'approve' ? approveVehicleRequest : reassignVehicleRequest;
  return useMutation({
    mutationFn: (body) => sendAssignment({ path: { request_id: requestId }, body }),
    onSuccess: () => showSuccess(t(`vehicles.assignment.${action}.done`)),
  });
}

export function useRejectRequest(requestId: string): UseMutationResult<unknown, Error, VehicleRequestRejection> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body) => rejectVehicleRequest({ path: { request_id: requestId }, body }),
    onSuccess: () => showSuccess(t('vehicles.rejection.done')),
  });
}

export function useCorrectReadings(requestId: string): UseMutationResult<unknown, Error, OdometerReadings> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body) => correctOdometerReadings({ path: { request_id: requestId }, body }),
    onSuccess: () => showSuccess(t('vehicles.correction.done')),
  });
}
