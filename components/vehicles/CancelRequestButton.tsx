import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useQueuedRequestActions } from '@/hooks/vehicles/useQueuedRequestActions';
import type { VehicleRequestResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

export function CancelRequestButton({ request }: { request: VehicleRequestResponse }): ReactElement {
  const { t } = useTranslation();
  const { cancelRequest } = useQueuedRequestActions();
  // With reassignment the bar has three buttons, and the full label would wrap.
  const hasShortLabel = useIsNarrowScreen() && request.allowedActions.includes('reassign');

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('vehicles.cancellation.title'),
      message: t(request.driver ? 'vehicles.cancellation.approvedMessage' : 'vehicles.cancellation.pendingMessage'),
      confirmLabel: t('vehicles.cancellation.action'),
      cancelLabel: t('vehicles.cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelRequest(request);
    }
  }

  return (
    <Button
      label={t(hasShortLabel ? 'common.cancel' : 'vehicles.cancellation.action')}
      variant="destructive"
      grow={1}
      onPress={confirmCancellation}
    />
  );
}
