import type { ReactElement } from 'react';

import { RequestListLayout } from '@/components/vehicles/RequestListLayout';
import type { StackScreenProps } from '@/types/navigation';

export function VehicleReviewQueueScreen({ navigation, route }: StackScreenProps<'VehicleReviewQueue'>): ReactElement {
  return (
    <RequestListLayout
      scope="manager"
      tabs={['pending', 'approved', 'closed']}
      tab={route.params?.tab ?? 'pending'}
      onTabChange={(tab) => navigation.setParams({ tab })}
    />
  );
}
