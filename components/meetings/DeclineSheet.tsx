import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui';
import { createFormResolver } from '@/services/api/formResolver';
import type { InvitationResponse } from '@/services/api/generated';
import { validateInvitationResponse } from '@/services/api/generated/validators.gen';

import { DeclineFields } from './DeclineFields';

interface DeclineSheetProps {
  defaultValues: InvitationResponse;
  isSubmitting: boolean;
  onSubmit: (response: InvitationResponse) => void;
  onClose: () => void;
}

export function DeclineSheet({ defaultValues, isSubmitting, onSubmit, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validateInvitationResponse),
    defaultValues,
  });
  return (
    <FormSheet
      title={t('meetings.response.declineDetails')}
      isDirty={formState.isDirty}
      submitButton={{ label: t('common.save'), isLoading: isSubmitting, onPress: handleSubmit(onSubmit) }}
      onClose={onClose}
    >
      <DeclineFields control={control} />
    </FormSheet>
  );
}
