import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet } from '@/components/ui';
import { useUpdateDriver } from '@/hooks/vehicles/useFleet';
import { createFormResolver } from '@/services/api/formResolver';
import type { DriverResponse } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateDriverUpdate } from '@/services/api/generated/validators.gen';

export function DriverFormSheet({ driver, onClose }: { driver: DriverResponse; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateDriver = useUpdateDriver();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validateDriverUpdate),
    defaultValues: { note: driver.note },
  });
  const submitForm = handleSubmit(({ note }) =>
    updateDriver.mutate({ driverId: driver.id, note }, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={driver.person.name}
      isDirty={formState.isDirty}
      submitButton={{ label: t('common.save'), isLoading: updateDriver.isPending, onPress: submitForm }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="note"
        label={t('vehicles.fleet.drivers.note')}
        hint={t('vehicles.fleet.drivers.noteHint')}
        characterLimit={maxLengths.DriverUpdate.note}
        autoFocus
      />
    </FormSheet>
  );
}
