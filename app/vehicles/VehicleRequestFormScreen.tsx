import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, FormCard, FormField, IntegerFormField, Screen, ScrollContent } from '@/components/ui';
import { PeriodFields } from '@/components/vehicles/PeriodFields';
import { useEnqueueAction } from '@/hooks/offline/useActionQueue';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { createFormResolver } from '@/services/api/formResolver';
import type { VehicleRequestCreate } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateVehicleRequestCreate } from '@/services/api/generated/validators.gen';
import type { StackScreenProps } from '@/types/navigation';
import { findPeriodError, MAX_REQUEST_DAYS } from '@/utils/vehicles/period';

const DEFAULT_VALUES = {
  startAt: undefined,
  endAt: undefined,
  pickupLocation: '',
  destination: '',
  passengers: 1,
  purpose: '',
};

export function VehicleRequestFormScreen({ navigation, route }: StackScreenProps<'VehicleRequestForm'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const enqueueAction = useEnqueueAction();
  const { control, handleSubmit, setError, formState } = useForm<VehicleRequestCreate>({
    resolver: createFormResolver(validateVehicleRequestCreate),
    defaultValues: { ...DEFAULT_VALUES, ...route.params?.initialValues },
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  // The period's rows cannot take the focus, so their errors may be scrolled out of view.
  // They are the first rows, so the toast of `showPickerError` would cover them.
  const periodHint = (formState.errors.startAt ?? formState.errors.endAt) && t('vehicles.form.periodHint');
  const offlineHint = isOnline ? undefined : t('vehicles.form.offlineHint');

  const submitForm = handleSubmit(async (fields) => {
    const periodError = findPeriodError(fields, now);
    if (periodError) {
      setError('endAt', { message: t(`vehicles.form.periodErrors.${periodError}`, { days: MAX_REQUEST_DAYS }) });
      return;
    }
    await enqueueAction({ type: 'createVehicleRequest', payload: fields, subject: fields.destination });
    disableGuard();
    navigation.popTo('VehicleRequests', { tab: 'open' });
  });

  return (
    <Screen kind="form" title={t('vehicles.form.title')}>
      <ScrollContent>
        <PeriodFields control={control} />
        <FormCard>
          <FormField
            control={control}
            name="pickupLocation"
            label={t('vehicles.form.pickupLocation')}
            placeholder={t('vehicles.form.pickupLocationPlaceholder')}
          />
          <FormField
            control={control}
            name="destination"
            label={t('vehicles.form.destination')}
            placeholder={t('vehicles.form.destinationPlaceholder')}
          />
          <IntegerFormField
            control={control}
            name="passengers"
            label={t('vehicles.form.passengers')}
            hint={t('vehicles.form.passengersHint')}
          />
          <FormField
            control={control}
            name="purpose"
            label={t('vehicles.form.purpose')}
            placeholder={t('vehicles.form.purposePlaceholder')}
            characterLimit={maxLengths.VehicleRequestCreate.purpose}
            multiline
          />
        </FormCard>
      </ScrollContent>
      <BottomBar hint={periodHint ?? offlineHint}>
        <Button label={t('vehicles.form.submit')} grow={1} isLoading={formState.isSubmitting} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
