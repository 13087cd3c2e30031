import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { AssignmentForm } from '@/components/vehicles/AssignmentForm';
import { useVehicleRequest } from '@/hooks/vehicles/useVehicleRequests';
import type { StackScreenProps } from '@/types/navigation';

export function VehicleReassignmentScreen({ route }: StackScreenProps<'VehicleReassignment'>): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleRequest(route.params.requestId);
  return (
    <Screen kind="form" title={t('vehicles.detail.reassign')}>
      <QueryView query={query} skeleton="detail">
        {(request) => <AssignmentForm request={request} action="reassign" />}
      </QueryView>
    </Screen>
  );
}
