import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { VehiclesSummary } from '@/services/api/generated';

export function VehicleTiles({ summary }: { summary?: VehiclesSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useDateFormatter();
  const { nextStartAt, pendingCount = 0, isDriver, assignedCount = 0 } = summary ?? {};

  function getRequesterStatus(): string {
    if (nextStartAt) {
      return t('vehicles.tiles.approvedFor', { day: formatRelativeDay(nextStartAt) });
    }
    return pendingCount > 0 ? t('vehicles.tiles.pendingCount', { count: pendingCount }) : t('vehicles.form.title');
  }

  return (
    <>
      <ShortcutTile
        icon="car-outline"
        tone="primary"
        label={t('vehicles.listTitles.requester')}
        status={summary && getRequesterStatus()}
        onPress={() => navigation.navigate('VehicleRequests')}
      />
      {(isDriver || assignedCount > 0) && (
        <ShortcutTile
          icon="speedometer-outline"
          tone="primary"
          label={t('vehicles.listTitles.driver')}
          status={
            assignedCount > 0
              ? t('vehicles.tiles.assignedCount', { count: assignedCount })
              : t('vehicles.tiles.noneAssigned')
          }
          statusColor={assignedCount > 0 ? 'warning' : undefined}
          onPress={() => navigation.navigate('DriverAssignments')}
        />
      )}
    </>
  );
}

export function VehicleManagerTiles({ summary }: { summary?: VehiclesSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingReviewCount = 0, todayRequestCount = 0, vehicleCount = 0 } = summary?.fleet ?? {};
  return (
    <>
      <ShortcutTile
        icon="clipboard-outline"
        tone="primary"
        label={t('vehicles.listTitles.manager')}
        status={
          summary &&
          (pendingReviewCount > 0
            ? t('vehicles.tiles.pendingCount', { count: pendingReviewCount })
            : t('vehicles.tiles.nonePending'))
        }
        statusColor={pendingReviewCount > 0 ? 'warning' : undefined}
        onPress={() => navigation.navigate('VehicleReviewQueue')}
      />
      <ShortcutTile
        icon="time-outline"
        tone="primary"
        label={t('vehicles.calendar.title')}
        status={summary && t('vehicles.tiles.todayCount', { count: todayRequestCount })}
        onPress={() => navigation.navigate('VehicleCalendar')}
      />
      <ShortcutTile
        icon="bus-outline"
        tone="primary"
        label={t('vehicles.fleet.title')}
        status={
          summary &&
          (vehicleCount > 0 ? t('vehicles.vehicleCount', { count: vehicleCount }) : t('vehicles.fleet.vehicles.empty'))
        }
        statusColor={vehicleCount > 0 ? undefined : 'warning'}
        onPress={() => navigation.navigate('Fleet')}
      />
      <ShortcutTile
        icon="receipt-outline"
        tone="primary"
        label={t('vehicles.usage.title')}
        status={t('vehicles.tiles.monthlyExport')}
        onPress={() => navigation.navigate('VehicleUsage')}
      />
    </>
  );
}
