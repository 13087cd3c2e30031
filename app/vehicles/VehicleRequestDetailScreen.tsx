import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScrollContent } from '@/components/ui';
import { AssignmentForm } from '@/components/vehicles/AssignmentForm';
import { CancelRequestButton } from '@/components/vehicles/CancelRequestButton';
import { RejectRequestButton } from '@/components/vehicles/RejectRequestButton';
import { RequestActionBar } from '@/components/vehicles/RequestActionBar';
import { RequestDetails } from '@/components/vehicles/RequestDetails';
import { useVehicleRequest } from '@/hooks/vehicles/useVehicleRequests';
import type { StackScreenProps } from '@/types/navigation';

export function VehicleRequestDetailScreen({ route }: StackScreenProps<'VehicleRequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useVehicleRequest(requestId);
  const canApprove = query.data?.allowedActions.includes('approve');
  return (
    <Screen title={t(canApprove ? 'vehicles.listTitles.manager' : 'vehicles.detail.title')}>
      <QueryView key={requestId} query={query} skeleton="detail">
        {(request) =>
          canApprove ? (
            <AssignmentForm
              request={request}
              action="approve"
              secondaryButton={
                request.allowedActions.includes('cancel') ? (
                  <CancelRequestButton request={request} />
                ) : (
                  <RejectRequestButton requestId={requestId} />
                )
              }
            />
          ) : (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <RequestDetails request={request} />
              </ScrollContent>
              <RequestActionBar request={request} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
