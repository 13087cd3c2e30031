import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet, TextButton } from '@/components/ui';
import { useSetSmsBody } from '@/hooks/meetings/useDraftMutations';
import { getErrorMessage } from '@/services/api/errors';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail, SmsBodyUpdate, SmsPreview } from '@/services/api/generated';
import { validateSmsBodyUpdate } from '@/services/api/generated/validators.gen';

interface SmsBodySheetProps {
  meeting: MeetingDetail;
  preview: SmsPreview;
  onClose: () => void;
}

export function SmsBodySheet({ meeting, preview, onClose }: SmsBodySheetProps): ReactElement {
  const { t } = useTranslation();
  const setSmsBody = useSetSmsBody(meeting.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(validateSmsBodyUpdate),
    defaultValues: { smsBody: meeting.smsBody },
  });
  const editedBody = useWatch({ control, name: 'smsBody' }) ?? '';
  // `length` counts UTF-16 code units, as the server does.
  const characterCount = preview.characterCount - meeting.smsBody.length + editedBody.trim().length;

  function saveBody(values: SmsBodyUpdate): void {
    setSmsBody.mutate(values, {
      onSuccess: onClose,
      onError: (error) => setError('smsBody', { message: getErrorMessage(error) }),
    });
  }

  return (
    <FormSheet
      title={t('meetings.preview.body')}
      isDirty={formState.isDirty}
      submitButton={{ label: t('common.save'), isLoading: setSmsBody.isPending, onPress: handleSubmit(saveBody) }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="smsBody"
        label={t('meetings.preview.body')}
        isLabelHidden
        multiline
        hint={t('meetings.preview.bodyHint', { count: characterCount })}
      />
      {meeting.hasCustomSmsBody && (
        <TextButton
          icon="refresh"
          label={t('meetings.preview.restoreBody')}
          onPress={() => saveBody({ smsBody: null })}
        />
      )}
    </FormSheet>
  );
}
