import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, IntegerFormField } from '@/components/ui';
import { createFormResolver } from '@/services/api/formResolver';
import type { OdometerReadings, VehicleRequestResponse } from '@/services/api/generated';
import { validateOdometerReadings } from '@/services/api/generated/validators.gen';

interface OdometerFormSheetProps {
  request: VehicleRequestResponse;
  title: string;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (readings: OdometerReadings) => void | Promise<void>;
  onClose: () => void;
}

/** The readings of `request`. Without stored ones, the start reading defaults to the vehicle's last reading. */
export function OdometerFormSheet({
  request,
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  onClose,
}: OdometerFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm<OdometerReadings>({
    resolver: createFormResolver(validateOdometerReadings),
    defaultValues: {
      startOdometerKm: request.startOdometerKm ?? request.vehicle?.odometerKm ?? undefined,
      endOdometerKm: request.endOdometerKm ?? undefined,
    },
  });
  const [startKm, endKm] = useWatch({ control, name: ['startOdometerKm', 'endOdometerKm'] });
  const hasDistance = Number.isInteger(startKm) && Number.isInteger(endKm) && endKm >= startKm;

  const submitForm = handleSubmit(async (readings) => {
    if (!hasDistance) {
      setError('endOdometerKm', { message: t('vehicles.completion.endBelowStart') }, { shouldFocus: true });
      return;
    }
    await onSubmit(readings);
  });

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      submitButton={{ label: submitLabel, isLoading: isSubmitting || formState.isSubmitting, onPress: submitForm }}
      onClose={onClose}
    >
      <IntegerFormField control={control} name="startOdometerKm" label={t('vehicles.completion.startReading')} />
      <IntegerFormField
        control={control}
        name="endOdometerKm"
        label={t('vehicles.completion.endReading')}
        hint={
          hasDistance
            ? t('vehicles.completion.distanceHint', { distanceKm: endKm - startKm })
            : t('vehicles.completion.readingHint')
        }
      />
    </FormSheet>
  );
}
