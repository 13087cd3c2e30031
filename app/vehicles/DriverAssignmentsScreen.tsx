import { useState, type ReactElement } from 'react';

import { RequestListLayout } from '@/components/vehicles/RequestListLayout';
import type { VehicleRequestTab } from '@/services/api/generated';

export function DriverAssignmentsScreen(): ReactElement {
  const [tab, setTab] = useState<VehicleRequestTab>('open');
  return <RequestListLayout scope="driver" tabs={['open', 'closed']} tab={tab} onTabChange={setTab} />;
}
