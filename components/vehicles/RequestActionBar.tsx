import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useNow } from '@/hooks/useNow';
import type { VehicleRequestResponse } from '@/services/api/generated';

import { CancelRequestButton } from './CancelRequestButton';
import { CompleteRequestButton } from './CompleteRequestButton';
import { RejectRequestButton } from './RejectRequestButton';

export function RequestActionBar({ request }: { request: VehicleRequestResponse }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRequester = useCurrentPerson().id === request.requesterId;
  const hasStarted = Date.parse(request.startAt) <= useNow();
  const { allowedActions, pickupLocation, destination, passengers, purpose } = request;
  const canComplete = allowedActions.includes('complete');

  if (allowedActions.length === 0 && !isRequester) {
    return null;
  }
  return (
    <BottomBar hint={canComplete && !hasStarted ? t('vehicles.completion.notStarted') : undefined}>
      {allowedActions.includes('cancel') && <CancelRequestButton request={request} />}
      {allowedActions.includes('reject') && <RejectRequestButton requestId={request.id} />}
      {allowedActions.includes('reassign') && (
        <Button
          label={t('vehicles.detail.reassign')}
          variant="secondary"
          grow={1}
          onPress={() => navigation.navigate('VehicleReassignment', { requestId: request.id })}
        />
      )}
      {canComplete && <CompleteRequestButton request={request} isDisabled={!hasStarted} />}
      {allowedActions.length === 0 && (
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
