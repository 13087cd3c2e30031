import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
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
  const respond = useRespondToMeeting(meeting);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!invitation) {
    return null;
  }

  const { declineReason, substitute } = invitation;
  const decline = { status: 'declined', declineReason, substitute } as const;
  const status = invitation.needsReconfirmation ? 'unconfirmed' : invitation.status;
  const pendingStatus = respond.isPending ? respond.variables.status : null;
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        grow={1}
        variant="secondary"
        isCompact={isCompact}
        label={t(`meetings.response.declineButton.${status}`)}
        isLoading={pendingStatus === 'declined'}
        onPress={() => (status === 'declined' ? setIsSheetOpen(true) : respond.mutate(decline))}
      />
      <Button
        grow={1}
        variant={status === 'declined' ? 'tonal' : 'primary'}
        isCompact={isCompact}
        label={t(`meetings.response.attendButton.${status}`)}
        isDisabled={status === 'confirmed'}
        isLoading={pendingStatus === 'confirmed'}
        onPress={() => respond.mutate({ status: 'confirmed' })}
      />
      {isSheetOpen && (
        <DeclineSheet
          defaultValues={decline}
          isSubmitting={respond.isPending}
          onSubmit={(response) => respond.mutate(response, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
