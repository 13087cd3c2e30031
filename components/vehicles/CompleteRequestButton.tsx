import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useEnqueueAction } from '@/hooks/offline/useActionQueue';
import type { OdometerReadings, VehicleRequestResponse } from '@/services/api/generated';

import { OdometerFormSheet } from './OdometerFormSheet';

interface CompleteRequestButtonProps {
  request: VehicleRequestResponse;
  isDisabled: boolean;
}

export function CompleteRequestButton({ request, isDisabled }: CompleteRequestButtonProps): ReactElement {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  async function completeRequest(readings: OdometerReadings): Promise<void> {
    await enqueueAction({
      type: 'completeVehicleRequest',
      payload: { requestId: request.id, readings },
      subject: request.destination,
    });
    closeSheet();
  }

  return (
    <>
      <Button
        label={t('vehicles.completion.action')}
        grow={1}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OdometerFormSheet
          request={request}
          title={t('vehicles.completion.title')}
          submitLabel={t('vehicles.completion.submit')}
          onSubmit={completeRequest}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
