import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, FormCard, FormField, IntegerFormField, Screen, ScrollContent } from '@/components/ui';
import { PeriodFields } from '@/components/vehicles/PeriodFields';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueuedRequestActions } from '@/hooks/vehicles/useQueuedRequestActions';
import { showPickerError } from '@/services/api/formErrors';
import type { VehicleRequestCreate } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { resolveRequestForm } from '@/services/vehicles/requestFormResolver';
import type { StackScreenProps } from '@/types/navigation';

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
  const isOnline = useIsOnline();
  const { createRequest } = useQueuedRequestActions();
  const { control, handleSubmit, formState } = useForm<VehicleRequestCreate>({
    resolver: resolveRequestForm,
    defaultValues: { ...DEFAULT_VALUES, ...route.params?.initialValues },
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(
    async (fields) => {
      await createRequest(fields);
      disableGuard();
      navigation.popTo('VehicleRequests', { tab: 'open' });
    },
    (errors) =>
      showPickerError(errors, { startAt: t('vehicles.form.startAtRequired'), endAt: t('vehicles.form.endAtInvalid') }),
  );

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
      <BottomBar hint={isOnline ? undefined : t('vehicles.form.offlineHint')}>
        <Button label={t('vehicles.form.submit')} grow={1} isLoading={formState.isSubmitting} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
