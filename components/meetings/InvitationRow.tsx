import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/people/CallButton';
import { LeaderBadge } from '@/components/people/LeaderBadge';
import { PersonRow } from '@/components/people/PersonRow';
import { Button, Typography } from '@/components/ui';
import { useRetrySms } from '@/hooks/meetings/useTallyMutations';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { InvitationDetail, MeetingTally } from '@/services/api/generated';
import { listInvitationNotes } from '@/utils/meetings/invitationNotes';
import { hasRelevantSmsFailure } from '@/utils/meetings/tally';

interface InvitationRowProps {
  invitation: InvitationDetail;
  tally: MeetingTally;
  /** Called when the row is pressed, and when the dialer opens so that the form is there on return. */
  onRecordCall: () => void;
}

export function InvitationRow({ invitation, tally, onRecordCall }: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const { person } = invitation;
  const { meeting, maxSendCount } = tally;
  const acceptsResponses = meeting.allowedActions.includes('recordResponse');
  const canRetry = meeting.allowedActions.includes('retrySms') && hasRelevantSmsFailure(invitation);
  const recordCall = acceptsResponses ? onRecordCall : undefined;
  const notes = listInvitationNotes(invitation, { t, formatInstant, maxSendCount, acceptsResponses });
  const isUnconfirmedLeader = person.isLeader && invitation.status === 'unconfirmed';
  return (
    <PersonRow
      person={person}
      maxTitleLines={2}
      // On a narrow screen, the badge and the retry button together leave no width for the name.
      badge={person.isLeader && !canRetry && <LeaderBadge />}
      subtitle={notes.map(({ text, color }, index) => (
        <Typography key={index} variant="bodySmall" color={color}>
          {index > 0 ? `\n${text}` : text}
        </Typography>
      ))}
      actions={
        <>
          {canRetry && <RetryButton key={invitation.id} invitation={invitation} />}
          <CallButton person={person} variant={isUnconfirmedLeader ? 'filled' : 'tonal'} onDialerOpened={recordCall} />
        </>
      }
      onPress={recordCall}
    />
  );
}

function RetryButton({ invitation }: { invitation: InvitationDetail }): ReactElement {
  const { t } = useTranslation();
  const retrySms = useRetrySms(invitation.id);
  return (
    <Button
      variant="destructive"
      isCompact
      label={t('common.retry')}
      accessibilityLabel={t('meetings.tally.retrySms', { name: invitation.person.name })}
      isLoading={retrySms.isPending}
      onPress={() => retrySms.mutate()}
    />
  );
}
