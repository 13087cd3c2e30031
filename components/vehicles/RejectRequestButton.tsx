import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, FormSheet } from '@/components/ui';
import { useRejectRequest } from '@/hooks/vehicles/useRequestReview';
import { createFormResolver } from '@/services/api/formResolver';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateVehicleRequestRejection } from '@/services/api/generated/validators.gen';

export function RejectRequestButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('vehicles.rejection.action')}
        variant="destructive"
        grow={1}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RejectionSheet requestId={requestId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RejectionSheet({ requestId, onClose }: { requestId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectRequest = useRejectRequest(requestId);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validateVehicleRequestRejection),
    defaultValues: { reason: '' },
  });

  function handleRejected(): void {
    onClose();
    navigation.goBack();
  }

  const submitForm = handleSubmit((rejection) => rejectRequest.mutate(rejection, { onSuccess: handleRejected }));

  return (
    <FormSheet
      title={t('vehicles.rejection.title')}
      isDirty={formState.isDirty}
      submitButton={{
        label: t('vehicles.rejection.submit'),
        variant: 'destructiveFilled',
        isLoading: rejectRequest.isPending,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        label={t('vehicles.rejection.reason')}
        placeholder={t('vehicles.rejection.reasonPlaceholder')}
        characterLimit={maxLengths.VehicleRequestRejection.reason}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
