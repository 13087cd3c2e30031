import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingActionButton } from '@/components/ui';
import { RequestListLayout } from '@/components/vehicles/RequestListLayout';
import type { StackScreenProps } from '@/types/navigation';

export function VehicleRequestsScreen({ navigation, route }: StackScreenProps<'VehicleRequests'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RequestListLayout
      scope="requester"
      tabs={['open', 'closed']}
      tab={route.params?.tab ?? 'open'}
      onTabChange={(tab) => navigation.setParams({ tab })}
    >
      <FloatingActionButton
        label={t('vehicles.form.title')}
        onPress={() => navigation.navigate('VehicleRequestForm')}
      />
    </RequestListLayout>
  );
}
