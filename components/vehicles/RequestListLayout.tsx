import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs, EmptyState, QueryView, Screen, VirtualList } from '@/components/ui';
import { useVehicleRequests } from '@/hooks/vehicles/useVehicleRequests';
import type { VehicleRequestScope, VehicleRequestTab } from '@/services/api/generated';

import { RequestCard } from './RequestCard';

interface RequestListLayoutProps {
  scope: VehicleRequestScope;
  tabs: VehicleRequestTab[];
  tab: VehicleRequestTab;
  onTabChange: (tab: VehicleRequestTab) => void;
  /** A `FloatingActionButton`. */
  children?: ReactNode;
}

/** The tabbed list that the requester's, the driver's and the manager's screens share. */
export function RequestListLayout({ scope, tabs, tab, onTabChange, children }: RequestListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const query = useVehicleRequests(scope, tab);
  const tabOptions = tabs.map((value) => ({ value, label: t(`vehicles.tabs.${value}`) }));
  return (
    <Screen
      title={t(`vehicles.listTitles.${scope}`)}
      toolbar={<ChipTabs options={tabOptions} value={tab} onChange={onTabChange} />}
    >
      <QueryView key={tab} query={query}>
        {(requests) => (
          <VirtualList
            items={requests}
            query={query}
            hasGaps
            keyExtractor={(request) => request.id}
            renderItem={({ item }) => <RequestCard request={item} showsRequester={scope !== 'requester'} />}
            emptyState={
              <EmptyState
                icon="car-outline"
                title={t(`vehicles.emptyTitles.${tab}`)}
                message={t(`vehicles.emptyMessages.${tab === 'closed' ? tab : scope}`)}
              />
            }
          />
        )}
      </QueryView>
      {children}
    </Screen>
  );
}
