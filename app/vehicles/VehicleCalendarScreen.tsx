import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, WeekStrip } from '@/components/ui';
import { DaySchedule } from '@/components/vehicles/calendar/DaySchedule';
import { FleetEmptyState } from '@/components/vehicles/fleet/FleetEmptyState';
import { VehicleFormSheet } from '@/components/vehicles/fleet/VehicleFormSheet';
import { useVehicleSchedules } from '@/hooks/vehicles/useVehicleSchedules';
import { getWeekDates, toIsoDate } from '@/utils/dates';
import { getDayBlocks } from '@/utils/vehicles/timeline';

export function VehicleCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => toIsoDate(Date.now()));
  const [isAdding, setIsAdding] = useState(false);
  const query = useVehicleSchedules(date);
  const weekRequests = query.data?.flatMap((schedule) => schedule.requests) ?? [];
  const bookedDates = getWeekDates(date).filter((weekDate) => getDayBlocks(weekRequests, weekDate).length > 0);
  return (
    <Screen
      title={t('vehicles.calendar.title')}
      toolbar={<WeekStrip value={date} markedDates={bookedDates} onChange={setDate} />}
    >
      <QueryView query={query} skeleton="rows">
        {(schedules) =>
          schedules.length > 0 ? (
            <DaySchedule date={date} schedules={schedules} onRefresh={query.refetch} />
          ) : (
            <FleetEmptyState kind="vehicles" onAdd={() => setIsAdding(true)} />
          )
        }
      </QueryView>
      {isAdding && <VehicleFormSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
