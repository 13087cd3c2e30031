import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, BottomBar, Button, FormCard, FormField, ScrollContent } from '@/components/ui';
import { useSaveDraft } from '@/hooks/meetings/useDraftMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail, MeetingUpdate } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { validateMeetingUpdate } from '@/services/api/generated/validators.gen';

import { InviteeGroupChips } from './InviteeGroupChips';
import { InviteeSelector } from './InviteeSelector';
import { StartTimeField } from './StartTimeField';

interface MeetingFormProps {
  /** The draft to update. Without it, the form creates one. */
  draft?: MeetingDetail;
  values: MeetingUpdate;
  onSaved: (meetingId: string) => void;
}

export function MeetingForm({ draft, values, onSaved }: MeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const saveDraft = useSaveDraft(draft?.id);
  const { control, handleSubmit, formState } = useForm<MeetingUpdate>({
    resolver: createFormResolver(validateMeetingUpdate),
    // The form can open on a cached meeting. Untouched fields follow the refetched one.
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = formState;
  const { disableGuard } = useDiscardGuard(isDirty);
  const resetsSmsBody = draft?.hasCustomSmsBody && (dirtyFields.title || dirtyFields.startAt || dirtyFields.place);

  const submitForm = handleSubmit((fields) =>
    saveDraft.mutate(fields, {
      onSuccess(meeting) {
        disableGuard();
        onSaved(meeting.id);
      },
    }),
  );

  return (
    <>
      {resetsSmsBody && <Banner isFullWidth text={t('meetings.form.resetsSmsBody')} />}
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
            characterLimit={maxLengths.MeetingUpdate.content}
          />
        </FormCard>
      </ScrollContent>
      <BottomBar>
        <Button grow={1} label={t('meetings.form.submit')} isLoading={saveDraft.isPending} onPress={submitForm} />
      </BottomBar>
    </>
  );
}
