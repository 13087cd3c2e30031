import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOwnInvitation, useRespondToMeeting, type MeetingWithInvitation } from '@/hooks/meetings/useOwnInvitation';

import { DeclineSheet } from './DeclineSheet';

interface ResponseButtonsProps {
  meeting: MeetingWithInvitation;
  isCompact?: boolean;
}

/** Two buttons for a row. Each responds with one tap, and keeps its side so that a double tap cannot reverse it. */
export function ResponseButtons({ meeting, isCompact }: ResponseButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const invitation = useOwnInvitation(meeting);
  const respondToMeeting = useRespondToMeeting(meeting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!invitation) {
    return null;
  }

  const { declineReason, substitute } = invitation;
  const decline = { status: 'declined', declineReason, substitute } as const;
  const status = invitation.needsReconfirmation ? 'unconfirmed' : invitation.status;
  const pendingStatus = respondToMeeting.isPending ? respondToMeeting.variables.status : null;
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        grow={1}
        variant="secondary"
        isCompact={isCompact}
        label={t(`meetings.response.declineButton.${status}`)}
        isLoading={pendingStatus === 'declined'}
        onPress={() => (status === 'declined' ? setIsSheetOpen(true) : respondToMeeting.mutate(decline))}
      />
      {status === 'confirmed' ? (
        <ConfirmedStatus />
      ) : (
        <Button
          grow={1}
          variant={status === 'declined' ? 'tonal' : 'primary'}
          isCompact={isCompact}
          label={t(`meetings.response.attendButton.${status}`)}
          isLoading={pendingStatus === 'confirmed'}
          onPress={() => respondToMeeting.mutate({ status: 'confirmed' })}
        />
      )}
      {isSheetOpen && (
        <DeclineSheet
          defaultValues={decline}
          isSubmitting={respondToMeeting.isPending}
          onSubmit={(response) => respondToMeeting.mutate(response, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function ConfirmedStatus(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.sm} style={styles.confirmedStatus}>
      <Icon name="checkmark-circle" size={22} color="success" />
      <Typography variant="bodyStrong" color="success">
        {t('meetings.response.confirmed')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  confirmedStatus: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
