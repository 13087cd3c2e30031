import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SegmentedControl } from '@/components/ui';
import { DriverList } from '@/components/vehicles/fleet/DriverList';
import { VehicleList } from '@/components/vehicles/fleet/VehicleList';
import { useFleet } from '@/hooks/vehicles/useFleet';
import type { StackScreenProps } from '@/types/navigation';
import type { FleetTab } from '@/types/navigation/vehicles';

const TABS: FleetTab[] = ['vehicles', 'drivers'];

export function FleetScreen({ navigation, route }: StackScreenProps<'Fleet'>): ReactElement {
  const { t } = useTranslation();
  const query = useFleet();
  const selectedTab = route.params?.tab ?? 'vehicles';
  const List = selectedTab === 'vehicles' ? VehicleList : DriverList;
  return (
    <Screen
      title={t('vehicles.fleet.title')}
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`vehicles.fleet.${value}.title`) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      <QueryView query={query} skeleton="avatarRows">
        {(fleet) => <List fleet={fleet} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
