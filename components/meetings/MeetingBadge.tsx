import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, WaitingBadge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOwnInvitation, type MeetingWithInvitation } from '@/hooks/meetings/useOwnInvitation';

const BADGE_PROPS_BY_STATUS = {
  unconfirmed: { tone: 'warning' },
  needsReconfirmation: { tone: 'warning' },
  confirmed: { tone: 'success', icon: 'checkmark' },
  declined: { tone: 'neutral' },
  unanswered: { tone: 'neutral' },
} as const;

/** The state of a draft or a cancelled meeting, or else the user's own response. */
export function MeetingBadge({ meeting }: { meeting: MeetingWithInvitation }): ReactElement | null {
  const { t } = useTranslation();
  const invitation = useOwnInvitation(meeting);
  if (meeting.state !== 'sent') {
    return (
      <Badge label={t(`meetings.badges.${meeting.state}`)} tone={meeting.state === 'draft' ? 'primary' : 'neutral'} />
    );
  }
  if (!invitation) {
    return null;
  }

  const canRespond = meeting.allowedActions.includes('respond');
  let status: keyof typeof BADGE_PROPS_BY_STATUS = invitation.status;
  if (canRespond && invitation.needsReconfirmation) {
    status = 'needsReconfirmation';
  } else if (!canRespond && status === 'unconfirmed') {
    status = 'unanswered';
  }
  return (
    <Row gap={spacing.xs}>
      {invitation.isWaiting && <WaitingBadge />}
      <Badge label={t(`meetings.badges.${status}`)} {...BADGE_PROPS_BY_STATUS[status]} />
    </Row>
  );
}

export function UnconfirmedCountBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return count > 0 ? (
    <Badge label={t('meetings.badges.unconfirmedCount', { count })} tone="warning" />
  ) : (
    <Badge label={t('meetings.badges.allResponded')} tone="success" />
  );
}
