import { isEqual } from 'date-fns/isEqual';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, BottomBar, Button, FormCard, FormField, IconText, ScrollContent, Typography } from '@/components/ui';
import { useAmendMeeting } from '@/hooks/meetings/useMeetingChanges';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingDetail } from '@/services/api/generated';
import { validateMeetingAmendment } from '@/services/api/generated/validators.gen';

import { StartTimeField } from './StartTimeField';

export function AmendmentForm({ meeting, onAmended }: { meeting: MeetingDetail; onAmended: () => void }): ReactElement {
  const { t } = useTranslation();
  const amendMeeting = useAmendMeeting(meeting.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(validateMeetingAmendment),
    // The form can open on a cached meeting. Untouched fields follow the refetched one.
    values: { startAt: meeting.startAt, place: meeting.place, smsBody: meeting.smsBody },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: startAt } = useController({ control, name: 'startAt' });
  const place = useWatch({ control, name: 'place' });
  const hasNewTime = !isEqual(startAt.value ?? meeting.startAt, meeting.startAt);
  const hasNewPlace = place?.trim() !== meeting.place;
  const hasChanges = hasNewTime || hasNewPlace;
  const hasNewSmsBody = Boolean(formState.dirtyFields.smsBody);
  const { disableGuard } = useDiscardGuard(hasChanges || hasNewSmsBody);

  const submitForm = handleSubmit((values) => {
    // Untouched fields are omitted, so that they cannot revert another administrator's amendment.
    const amendment = {
      startAt: hasNewTime ? values.startAt : undefined,
      place: hasNewPlace ? values.place : undefined,
      smsBody: hasNewSmsBody ? values.smsBody : undefined,
    };
    amendMeeting.mutate(amendment, {
      onSuccess(isApplied) {
        if (isApplied) {
          disableGuard();
          onAmended();
        }
      },
    });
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
        <StartTimeField value={startAt.value} onChange={startAt.onChange} />
        <Banner
          tone={hasNewTime ? 'warning' : 'primary'}
          text={t(hasNewTime ? 'meetings.amendment.resetsResponses' : 'meetings.amendment.keepsResponses')}
        />
        {meeting.hasCustomSmsBody && (
          <FormCard>
            <FormField control={control} name="smsBody" label={t('meetings.amendment.smsBody')} multiline />
            {!hasNewSmsBody && (
              <IconText icon="alert-circle-outline" color="warning">
                {t('meetings.amendment.resetsSmsBody')}
              </IconText>
            )}
          </FormCard>
        )}
      </ScrollContent>
      <BottomBar hint={t(hasChanges ? 'meetings.amendment.hint' : 'meetings.amendment.unchanged')}>
        <Button
          grow={1}
          label={t('meetings.amendment.submit')}
          isDisabled={!hasChanges}
          isLoading={amendMeeting.isPending}
          onPress={submitForm}
        />
      </BottomBar>
    </>
  );
}
