import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeRow, ListCard } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { VehicleRequestCreate } from '@/services/api/generated';
import { getNextFullHour } from '@/utils/dates';
import { getShiftedEnd } from '@/utils/vehicles/period';

export function PeriodFields({ control }: { control: Control<VehicleRequestCreate> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const nextHour = getNextFullHour(now);
  const start = useController({ control, name: 'startAt' });
  const end = useController({ control, name: 'endAt' });

  function changeStart(startAt: string): void {
    const endAt = getShiftedEnd({ startAt: start.field.value, endAt: end.field.value }, startAt);
    // `endAt` is validated against `startAt`, so it changes last.
    start.field.onChange(startAt);
    end.field.onChange(endAt);
  }

  return (
    <ListCard>
      <DateTimeRow
        label={t('vehicles.form.startAt')}
        value={start.field.value}
        suggestedValue={nextHour}
        minimumDate={new Date(now)}
        errorMessage={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <DateTimeRow
        label={t('vehicles.form.endAt')}
        value={end.field.value}
        suggestedValue={nextHour}
        minimumDate={new Date(start.field.value || now)}
        errorMessage={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </ListCard>
  );
}
