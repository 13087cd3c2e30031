import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet } from '@/components/ui';
import { useEnqueueAction } from '@/hooks/offline/useActionQueue';
import { createFormResolver } from '@/services/api/formResolver';
import type { VehicleRequestResponse } from '@/services/api/generated';
import { validateOdometerReadings } from '@/services/api/generated/validators.gen';

import { IntegerFormField } from './IntegerFormField';

interface CompleteRequestButtonProps {
  request: VehicleRequestResponse;
  isDisabled: boolean;
}

export function CompleteRequestButton({ request, isDisabled }: CompleteRequestButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('vehicles.completion.action')}
        grow={1}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CompletionSheet request={request} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CompletionSheet({ request, onClose }: { request: VehicleRequestResponse; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(validateOdometerReadings),
    defaultValues: { startOdometerKm: request.vehicle?.odometerKm ?? undefined, endOdometerKm: undefined },
  });
  const [startKm, endKm] = useWatch({ control, name: ['startOdometerKm', 'endOdometerKm'] });
  const hasDistance = Number.isInteger(startKm) && Number.isInteger(endKm) && endKm >= startKm;

  const submitForm = handleSubmit(async (readings) => {
    if (!hasDistance) {
      setError('endOdometerKm', { message: t('vehicles.completion.endBelowStart') });
      return;
    }
    await enqueueAction({
      type: 'completeVehicleRequest',
      payload: { requestId: request.id, readings },
      subject: request.destination,
    });
    onClose();
  });

  return (
    <FormSheet
      title={t('vehicles.completion.title')}
      isDirty={formState.isDirty}
      submitButton={{ label: t('vehicles.completion.submit'), isLoading: formState.isSubmitting, onPress: submitForm }}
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
