import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormField, FormSheet } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail } from '@/services/api/generated';
import { validateSmsBodyUpdate } from '@/services/api/generated/validators.gen';
import type { NoticeChanges } from '@/utils/meetings/noticeChanges';
import { normalizeSmsBody } from '@/utils/meetings/smsBody';
import { joinDetails } from '@/utils/text';

interface SmsBodySheetProps {
  meeting: MeetingDetail;
  /** Unsaved changes that the body may contradict. They are shown above it. */
  changes?: NoticeChanges;
  isSaving: boolean;
  /** A null `smsBody` selects the generated body. */
  onSave: (smsBody: string | null, onError: (error: unknown) => void) => void;
  onClose: () => void;
}

export function SmsBodySheet({ meeting, changes, isSaving, onSave, onClose }: SmsBodySheetProps): ReactElement {
  const { t } = useTranslation();
  const [isGeneratedSelected, setIsGeneratedSelected] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(validateSmsBodyUpdate),
    defaultValues: { smsBody: meeting.smsBody },
  });
  const editedBody = normalizeSmsBody(useWatch({ control, name: 'smsBody' }) ?? '');
  // `length` counts UTF-16 code units, as the server does.
  const characterCount = meeting.smsText.length - meeting.smsBody.length + editedBody.length;

  function saveBody(smsBody: string | null): void {
    setIsGeneratedSelected(smsBody === null);
    onSave(smsBody, createFormErrorHandler(setError, { sms_too_long: 'smsBody' }));
  }

  return (
    <FormSheet
      title={t(changes ? 'meetings.smsBody.reviewTitle' : 'meetings.smsBody.title')}
      isDirty={formState.isDirty}
      submitButton={{
        label: t(changes ? 'meetings.smsBody.useCustom' : 'common.save'),
        isLoading: isSaving && !isGeneratedSelected,
        onPress: handleSubmit(() => saveBody(editedBody)),
      }}
      onClose={onClose}
    >
      {changes && <ChangesBanner changes={changes} isDraft={meeting.state === 'draft'} />}
      <FormField
        control={control}
        name="smsBody"
        label={t('meetings.smsBody.title')}
        isLabelHidden
        multiline
        hint={t('meetings.smsBody.hint', { count: characterCount })}
      />
      {meeting.hasCustomSmsBody && (
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t('meetings.smsBody.useGenerated')}
          isLoading={isSaving && isGeneratedSelected}
          onPress={() => saveBody(null)}
        />
      )}
    </FormSheet>
  );
}

interface ChangesBannerProps {
  changes: NoticeChanges;
  isDraft: boolean;
}

function ChangesBanner({ changes: { title, startAt, place }, isDraft }: ChangesBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayWithWeekdayAndTime } = useDateFormatter();
  const changes = joinDetails(title, startAt && formatDayWithWeekdayAndTime(startAt), place);
  return <Banner text={t(`meetings.smsBody.reviewMessage.${isDraft ? 'draft' : 'sent'}`, { changes })} />;
}
