import { isEqual } from 'date-fns/isEqual';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, BottomBar, Button, Card, FormField, IconText, ScrollContent, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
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
        <Card style={styles.card}>
          <Typography variant="titleMedium" numberOfLines={2}>
            {meeting.title}
          </Typography>
          <FormField control={control} name="place" label={t('meetings.form.place')} />
        </Card>
        <StartTimeField value={startAt.value} onChange={startAt.onChange} />
        <Banner
          tone={hasNewTime ? 'warning' : 'primary'}
          text={t(hasNewTime ? 'meetings.amendment.resetsResponses' : 'meetings.amendment.keepsResponses')}
        />
        {meeting.hasCustomSmsBody && (
          <Card style={styles.card}>
            <FormField control={control} name="smsBody" label={t('meetings.amendment.smsBody')} multiline />
            {!hasNewSmsBody && (
              <IconText icon="alert-circle-outline" color="warning">
                {t('meetings.amendment.resetsSmsBody')}
              </IconText>
            )}
          </Card>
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

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
