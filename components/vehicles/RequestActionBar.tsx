import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useNow } from '@/hooks/useNow';
import type { VehicleRequestResponse } from '@/services/api/generated';
import { getRequestStatus } from '@/utils/vehicles/requestStatus';

import { CancelRequestButton } from './CancelRequestButton';
import { CompleteRequestButton } from './CompleteRequestButton';
import { CorrectReadingsButton } from './CorrectReadingsButton';

export function RequestActionBar({ request }: { request: VehicleRequestResponse }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRequester = useCurrentPerson().id === request.requesterId;
  const status = getRequestStatus(request, useNow());
  const { pickupLocation, destination, passengers, purpose } = request;
  // An expired request is already listed as closed, so it needs no cancellation or rejection.
  const allowedActions = status === 'expired' ? [] : request.allowedActions;
  const hasStarted = status !== 'approved';
  const canRequestAgain = isRequester && !allowedActions.includes('cancel');
  const canComplete = allowedActions.includes('complete');

  if (allowedActions.length === 0 && !canRequestAgain) {
    return null;
  }
  return (
    <BottomBar hint={canComplete && !hasStarted ? t('vehicles.completion.notStarted') : undefined}>
      {allowedActions.includes('cancel') && <CancelRequestButton request={request} />}
      {allowedActions.includes('reassign') && (
        <Button
          label={t('vehicles.detail.reassign')}
          variant="secondary"
          grow={1}
          onPress={() => navigation.navigate('VehicleReassignment', { requestId: request.id })}
        />
      )}
      {canComplete && <CompleteRequestButton request={request} isDisabled={!hasStarted} />}
      {allowedActions.includes('correctReadings') && <CorrectReadingsButton request={request} />}
      {canRequestAgain && (
        <Button
          label={t('vehicles.detail.requestAgain')}
          variant="tonal"
          grow={1}
          onPress={() =>
            navigation.navigate('VehicleRequestForm', {
              initialValues: { pickupLocation, destination, passengers, purpose },
            })
          }
        />
      )}
    </BottomBar>
  );
}
