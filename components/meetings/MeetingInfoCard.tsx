import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/people/CallButton';
import { Card, Divider, IconContainer, ListRow, Row, Typography, type Glyph, type ListRowProps } from '@/components/ui';
import { dividerInsets, spacing } from '@/constants/theme';
import { useOwnInvitation } from '@/hooks/meetings/useOwnInvitation';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MeetingDetail } from '@/services/api/generated';
import { formatDeclineDetails } from '@/utils/meetings/invitationNotes';
import { joinDetails } from '@/utils/text';

import { MeetingBadge } from './MeetingBadge';

export function MeetingInfoCard({ meeting }: { meeting: MeetingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatDayWithWeekdayAndTime, getRelativeDayName } = useDateFormatter();
  const invitation = useOwnInvitation(meeting);
  const { startAt, organizer } = meeting;
  const notifiedAt = meeting.amendedAt ?? meeting.sentAt;
  const declineDetails = invitation ? formatDeclineDetails(invitation, t) : '';
  const needsReconfirmation = invitation?.needsReconfirmation && meeting.allowedActions.includes('respond');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Row wraps>
          <MeetingBadge meeting={meeting} />
          {notifiedAt && (
            <Typography variant="caption" color="textSecondary" style={invitation && styles.notifiedAt}>
              {t(meeting.amendedAt ? 'meetings.detail.amendedAt' : 'meetings.detail.sentAt', {
                time: formatInstant(notifiedAt),
              })}
            </Typography>
          )}
        </Row>
        <Typography variant="titleLarge" selectable style={meeting.state === 'cancelled' && styles.cancelled}>
          {meeting.title}
        </Typography>
      </View>
      <InfoRow
        icon="time-outline"
        title={formatDayWithWeekdayAndTime(startAt)}
        subtitle={getRelativeDayName(startAt) ?? t('meetings.form.startAt')}
      />
      <Divider inset={dividerInsets.avatar} />
      <InfoRow
        icon="location-outline"
        title={meeting.place}
        subtitle={t(needsReconfirmation ? 'meetings.detail.reconfirm' : 'meetings.form.place')}
        subtitleColor={needsReconfirmation ? 'warning' : undefined}
      />
      <Divider inset={dividerInsets.avatar} />
      <InfoRow
        icon="person-outline"
        title={organizer.name}
        subtitle={joinDetails(t('meetings.detail.organizer'), organizer.departmentName)}
        actions={organizer.active && <CallButton person={organizer} variant="tonal" />}
      />
      {declineDetails !== '' && (
        <>
          <Divider inset={dividerInsets.avatar} />
          <InfoRow icon="chatbox-outline" title={t('meetings.response.declineDetails')} subtitle={declineDetails} />
        </>
      )}
    </Card>
  );
}

function InfoRow({ icon, ...rowProps }: ListRowProps & { icon: Glyph }): ReactElement {
  return <ListRow leading={<IconContainer icon={icon} tone="indigo" />} isTitleStrong {...rowProps} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: spacing.xs },
  header: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  notifiedAt: { marginLeft: 'auto' },
  cancelled: { textDecorationLine: 'line-through' },
});
