import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useQueuedRequestActions } from '@/hooks/vehicles/useQueuedRequestActions';
import type { OdometerReadings, VehicleRequestResponse } from '@/services/api/generated';

import { OdometerFormSheet } from './OdometerFormSheet';

interface CompleteRequestButtonProps {
  request: VehicleRequestResponse;
  isDisabled: boolean;
}

export function CompleteRequestButton({ request, isDisabled }: CompleteRequestButtonProps): ReactElement {
  const { t } = useTranslation();
  const { completeRequest } = useQueuedRequestActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  async function submitReadings(readings: OdometerReadings): Promise<void> {
    await completeRequest(request, readings);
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
          onSubmit={submitReadings}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
