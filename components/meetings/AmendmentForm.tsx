import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, BottomBar, Button, FormCard, FormField, ScrollContent, Typography } from '@/components/ui';
import { useAmendMeeting } from '@/hooks/meetings/useMeetingChanges';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail } from '@/services/api/generated';
import { validateMeetingAmendment } from '@/services/api/generated/validators.gen';
import { findNoticeChanges } from '@/utils/meetings/noticeChanges';

import { SmsBodySheet } from './SmsBodySheet';
import { StartTimeField } from './StartTimeField';

export function AmendmentForm({ meeting, onAmended }: { meeting: MeetingDetail; onAmended: () => void }): ReactElement {
  const { t } = useTranslation();
  const amendMeeting = useAmendMeeting(meeting.id);
  const [isReviewingSmsBody, setIsReviewingSmsBody] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(validateMeetingAmendment),
    // The form can open on a cached meeting. Untouched fields follow the refetched one.
    values: { startAt: meeting.startAt, place: meeting.place },
    resetOptions: { keepDirtyValues: true },
  });
  const changes = findNoticeChanges(meeting, useWatch({ control }));
  const { disableGuard } = useDiscardGuard(changes !== null);

  function sendAmendment(smsBody: string | null, onError: (error: unknown) => void): void {
    // Untouched fields are omitted, so that they cannot revert another administrator's amendment.
    const amendment = { ...changes, smsBody };
    amendMeeting.mutate(amendment, {
      onError,
      onSuccess(isApplied) {
        if (isApplied) {
          setIsReviewingSmsBody(false);
          disableGuard();
          onAmended();
        }
      },
    });
  }

  const submitForm = handleSubmit(() => {
    if (meeting.hasCustomSmsBody) {
      setIsReviewingSmsBody(true);
    } else {
      sendAmendment(null, createFormErrorHandler(setError, { meeting_time_in_past: 'startAt' }));
    }
  });

  return (
    <>
      <ScrollContent>
        <FormCard>
          <Typography variant="titleMedium" numberOfLines={2}>
            {meeting.title}
          </Typography>
          <FormField control={control} name="place" label={t('meetings.form.place')} />
        </FormCard>
        <Controller
          control={control}
          name="startAt"
          render={({ field, fieldState }) => (
            <StartTimeField value={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <Banner
          tone={changes?.startAt ? 'warning' : 'primary'}
          text={t(changes?.startAt ? 'meetings.amendment.resetsResponses' : 'meetings.amendment.keepsResponses')}
        />
      </ScrollContent>
      <BottomBar hint={t(changes ? 'meetings.amendment.hint' : 'meetings.amendment.unchanged')}>
        <Button
          grow={1}
          label={t('meetings.amendment.submit')}
          isDisabled={!changes}
          isLoading={amendMeeting.isPending && !isReviewingSmsBody}
          onPress={submitForm}
        />
      </BottomBar>
      {isReviewingSmsBody && changes && (
        <SmsBodySheet
          meeting={meeting}
          changes={changes}
          isSaving={amendMeeting.isPending}
          onSave={sendAmendment}
          onClose={() => setIsReviewingSmsBody(false)}
        />
      )}
    </>
  );
}
