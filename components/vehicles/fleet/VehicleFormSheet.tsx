import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet, IntegerFormField } from '@/components/ui';
import { useSaveVehicle } from '@/hooks/vehicles/useFleet';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { VehicleCreate, VehicleResponse } from '@/services/api/generated';
import { validateVehicleCreate } from '@/services/api/generated/validators.gen';

/** Edits `vehicle`, or adds a vehicle when it is absent. */
export function VehicleFormSheet({
  vehicle,
  onClose,
}: {
  vehicle?: VehicleResponse;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const { control, handleSubmit, setError, formState } = useForm<VehicleCreate>({
    resolver: createFormResolver(validateVehicleCreate),
    defaultValues: { plate: vehicle?.plate ?? '', seats: vehicle?.seats },
  });
  const onError = createFormErrorHandler(setError, { duplicate_plate: 'plate', insufficient_seats: 'seats' });
  const submitForm = handleSubmit((fields) => saveVehicle.mutate(fields, { onSuccess: onClose, onError }));

  return (
    <FormSheet
      title={t(vehicle ? 'vehicles.fleet.vehicles.edit' : 'vehicles.fleet.vehicles.add')}
      isDirty={formState.isDirty}
      submitButton={{ label: t('common.save'), isLoading: saveVehicle.isPending, onPress: submitForm }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="plate"
        label={t('vehicles.fleet.vehicles.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!vehicle}
      />
      <IntegerFormField
        control={control}
        name="seats"
        label={t('vehicles.fleet.vehicles.seats')}
        hint={t('vehicles.fleet.vehicles.seatsHint')}
      />
    </FormSheet>
  );
}
