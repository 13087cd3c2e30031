import { useTranslation } from 'react-i18next';

import { useEnqueueAction } from '@/hooks/offline/useActionQueue';
import type { OdometerReadings, VehicleRequestCreate, VehicleRequestResponse } from '@/services/api/generated';
import { showQueuedResult } from '@/services/feedback';

interface QueuedRequestActions {
  createRequest(fields: VehicleRequestCreate): Promise<void>;
  cancelRequest(request: VehicleRequestResponse): Promise<void>;
  completeRequest(request: VehicleRequestResponse, readings: OdometerReadings): Promise<void>;
}

export function useQueuedRequestActions(): QueuedRequestActions {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();

  return {
    async createRequest(fields) {
      await enqueueAction({ type: 'createVehicleRequest', payload: fields, subject: fields.destination });
      showQueuedResult(t('vehicles.form.done'));
    },
    async cancelRequest({ id: requestId, destination: subject }) {
      await enqueueAction({ type: 'cancelVehicleRequest', payload: { requestId }, subject });
      showQueuedResult(t('vehicles.cancellation.done'));
    },
    async completeRequest({ id: requestId, destination: subject }, readings) {
      await enqueueAction({ type: 'completeVehicleRequest', payload: { requestId, readings }, subject });
      showQueuedResult(t('vehicles.completion.done'));
    },
  };
}
