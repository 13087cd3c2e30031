import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, FormSheet } from '@/components/ui';
import { useRejectRequest } from '@/hooks/vehicles/useRequestReview';
import { createFormResolver } from '@/services/api/formResolver';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateVehicleRequestRejection } from '@/services/api/generated/validators.gen';
import { showSuccess } from '@/services/feedback';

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
  const rejectRequest = useRejectRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validateVehicleRequestRejection),
    defaultValues: { reason: '' },
  });

  function handleRejected(): void {
    onClose();
    showSuccess(t('vehicles.rejection.done'));
    navigation.goBack();
  }

  const submitForm = handleSubmit((body) =>
    rejectRequest.mutate({ path: { request_id: requestId }, body }, { onSuccess: handleRejected }),
  );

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
