import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Badge,
  FloatingActionButton,
  ListRow,
  SectionHeader,
  VirtualListCard,
  type SheetAction,
} from '@/components/ui';
import type { Refetch } from '@/components/ui/useRefreshControl';
import { dividerInsets } from '@/constants/theme';
import type { Reservation } from '@/services/api/generated';
import type { FleetTab } from '@/types/navigation/vehicles';

import { FleetEmptyState } from './FleetEmptyState';
import { ReservationsSheet } from './ReservationsSheet';

/** A vehicle or a driver. */
export interface FleetItem {
  id: string;
  name: string;
  subtitle: string;
  leading: ReactElement;
  isActive: boolean;
  reservations: Reservation[];
  onEdit: () => void;
  onSetActive: (active: boolean) => void;
}

interface FleetListProps {
  kind: FleetTab;
  items: FleetItem[];
  onAdd: () => void;
  onRefresh: Refetch;
}

export function FleetList({ kind, items, onAdd, onRefresh }: FleetListProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ type: 'menu' | 'reservations'; itemId: string } | null>(null);
  const sheetItem = items.find((item) => item.id === sheet?.itemId);
  const closeSheet = (): void => setSheet(null);

  function retireItem(item: FleetItem): void {
    if (item.reservations.length > 0) {
      setSheet({ type: 'reservations', itemId: item.id });
    } else {
      item.onSetActive(false);
    }
  }

  function getMenuActions(item: FleetItem): SheetAction[] {
    return [
      { label: t('common.edit'), icon: 'create-outline', onPress: item.onEdit },
      item.isActive
        ? {
            label: t('vehicles.fleet.retire'),
            description: t('vehicles.fleet.retireDescription'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => retireItem(item),
          }
        : { label: t('vehicles.fleet.reinstate'), icon: 'refresh', onPress: () => item.onSetActive(true) },
    ];
  }

  return (
    <>
      <VirtualListCard
        items={items}
        query={{ refetch: onRefresh }}
        keyExtractor={(item) => item.id}
        header={
          items.length > 0 ? (
            <SectionHeader
              title={t(`vehicles.fleet.${kind}.activeCount`, { count: items.filter((item) => item.isActive).length })}
            />
          ) : undefined
        }
        dividerInset={dividerInsets.avatar}
        renderRow={(item) => <FleetRow item={item} onPress={() => setSheet({ type: 'menu', itemId: item.id })} />}
        emptyState={<FleetEmptyState kind={kind} onAdd={onAdd} />}
      />
      {items.length > 0 && <FloatingActionButton label={t(`vehicles.fleet.${kind}.add`)} onPress={onAdd} />}
      {sheetItem && sheet?.type === 'menu' && (
        <ActionSheet title={sheetItem.name} actions={getMenuActions(sheetItem)} onClose={closeSheet} />
      )}
      {sheetItem && sheet?.type === 'reservations' && (
        <ReservationsSheet name={sheetItem.name} reservations={sheetItem.reservations} onClose={closeSheet} />
      )}
    </>
  );
}

function FleetRow({ item, onPress }: { item: FleetItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = item.reservations.length;
  return (
    <ListRow
      leading={item.leading}
      title={item.name}
      isTitleStrong={item.isActive}
      subtitle={item.subtitle}
      badge={
        item.isActive ? (
          count > 0 && <Badge label={t('vehicles.fleet.reservationCount', { count })} tone="primary" />
        ) : (
          <Badge label={t('vehicles.fleet.retired')} />
        )
      }
      onPress={onPress}
    />
  );
}
