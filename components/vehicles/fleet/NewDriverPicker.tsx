import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { useCreateDriver, useFleet } from '@/hooks/vehicles/useFleet';

/** Adds the chosen person to the fleet's drivers. */
export function NewDriverPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createDriver = useCreateDriver();
  const driverPersonIds = new Set(useFleet().data?.drivers.map((driver) => driver.personId));
  return (
    <PersonPicker
      title={t('vehicles.fleet.drivers.add')}
      mode="single"
      getDisabledReason={(person) => (driverPersonIds.has(person.id) ? t('errors.duplicate_driver') : undefined)}
      onConfirm={([person]) => person && createDriver.mutate(person.id)}
      onClose={onClose}
    />
  );
}
