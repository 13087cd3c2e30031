import { isEqual } from 'date-fns/isEqual';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, BottomBar, Button, Card, FormField, ScrollContent, Section } from '@/components/ui';
import { useAmendMeeting } from '@/hooks/meetings/useMeetingChanges';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createFormResolver } from '@/services/api/formResolver';
import type { MeetingHeader } from '@/services/api/generated';
import { validateMeetingAmendment } from '@/services/api/generated/validators.gen';

import { StartTimeField } from './StartTimeField';

export function AmendmentForm({ meeting, onAmended }: { meeting: MeetingHeader; onAmended: () => void }): ReactElement {
  const { t } = useTranslation();
  const amendMeeting = useAmendMeeting(meeting.id);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(validateMeetingAmendment),
    // An untouched field follows another administrator's amendment, so that submitting does not revert it.
    values: { startAt: meeting.startAt, place: meeting.place },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: startAt } = useController({ control, name: 'startAt' });
  const place = useWatch({ control, name: 'place' });
  const hasNewTime = !isEqual(startAt.value ?? meeting.startAt, meeting.startAt);
  const hasChanges = hasNewTime || place?.trim() !== meeting.place;
  const { disableGuard } = useDiscardGuard(hasChanges);

  const submitForm = handleSubmit((values) =>
    amendMeeting.mutate(values, {
      onSuccess(isApplied) {
        if (isApplied) {
          disableGuard();
          onAmended();
        }
      },
    }),
  );

  return (
    <>
      <ScrollContent>
        <Section title={meeting.title}>
          <StartTimeField value={startAt.value} onChange={startAt.onChange} />
        </Section>
        <Card>
          <FormField control={control} name="place" label={t('meetings.form.place')} />
        </Card>
        <Banner
          tone={hasNewTime ? 'warning' : 'primary'}
          text={t(hasNewTime ? 'meetings.amendment.resetsResponses' : 'meetings.amendment.keepsResponses')}
        />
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
