import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, FormCard, FormField, ScrollContent } from '@/components/ui';
import { useSaveDraft } from '@/hooks/meetings/useDraftMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getErrorMessage, parseFailure } from '@/services/api/errors';
import { showPickerError } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail, MeetingFields } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateMeetingFields } from '@/services/api/generated/validators.gen';
import { showError } from '@/services/feedback';
import { findNoticeChanges, type NoticeChanges } from '@/utils/meetings/noticeChanges';

import { InviteeGroupChips } from './InviteeGroupChips';
import { InviteeSelector } from './InviteeSelector';
import { SmsBodySheet } from './SmsBodySheet';
import { StartTimeField } from './StartTimeField';

interface MeetingFormProps {
  /** The draft to update. Without it, the form creates one. */
  draft?: MeetingDetail;
  values: MeetingFields;
  onSaved: (meetingId: string) => void;
}

export function MeetingForm({ draft, values, onSaved }: MeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const saveDraft = useSaveDraft(draft?.id);
  const [changesToReview, setChangesToReview] = useState<NoticeChanges | null>(null);
  const { control, handleSubmit, getValues, setError, formState } = useForm<MeetingFields>({
    resolver: createFormResolver(validateMeetingFields),
    // The form can open on a cached meeting. Untouched fields follow the refetched one.
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  function saveForm(smsBody: string | null, onError: (error: unknown) => void): void {
    const fields = { ...getValues(), smsBody };
    saveDraft.mutate(fields, {
      onError,
      onSuccess(meeting) {
        setChangesToReview(null);
        disableGuard();
        onSaved(meeting.id);
      },
    });
  }

  /** The toast is shown for a past time too, because its row can be scrolled out of view. */
  function showSaveError(error: unknown): void {
    if (parseFailure(error).code === 'meeting_time_in_past') {
      setError('startAt', { message: getErrorMessage(error) });
    }
    showError(error);
  }

  function submitFields(fields: MeetingFields): void {
    const customSmsBody = draft?.hasCustomSmsBody ? draft.smsBody : null;
    const changes = draft && findNoticeChanges(draft, fields);
    if (customSmsBody && changes) {
      setChangesToReview(changes);
    } else {
      saveForm(customSmsBody, showSaveError);
    }
  }

  const submitForm = handleSubmit(submitFields, (errors) =>
    showPickerError(errors, { startAt: t('meetings.form.startAtRequired') }),
  );

  return (
    <>
      <ScrollContent>
        <FormCard>
          <FormField
            control={control}
            name="title"
            label={t('meetings.form.title')}
            placeholder={t('meetings.form.titlePlaceholder')}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <FormField
            control={control}
            name="place"
            label={t('meetings.form.place')}
            placeholder={t('meetings.form.placePlaceholder')}
          />
        </FormCard>
        <Controller
          control={control}
          name="startAt"
          render={({ field, fieldState }) => (
            <StartTimeField value={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="personIds"
          render={({ field: { value = [], onChange }, fieldState }) => (
            <>
              <InviteeSelector personIds={value} errorMessage={fieldState.error?.message} onChange={onChange} />
              <InviteeGroupChips personIds={value} onChange={onChange} />
            </>
          )}
        />
        <FormCard>
          <FormField
            control={control}
            name="content"
            label={t('meetings.detail.content')}
            placeholder={t('meetings.form.contentPlaceholder')}
            hint={t('meetings.form.contentHint')}
            multiline
            characterLimit={maxLengths.MeetingFields.content}
          />
        </FormCard>
      </ScrollContent>
      <BottomBar>
        <Button
          grow={1}
          label={t('meetings.form.submit')}
          isLoading={saveDraft.isPending && !changesToReview}
          onPress={submitForm}
        />
      </BottomBar>
      {draft && changesToReview && (
        <SmsBodySheet
          meeting={draft}
          changes={changesToReview}
          isSaving={saveDraft.isPending}
          onSave={saveForm}
          onClose={() => setChangesToReview(null)}
        />
      )}
    </>
  );
}
