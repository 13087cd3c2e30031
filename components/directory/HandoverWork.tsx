import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconContainer, ListCard, ListRow, Section } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { HandoverPreview } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

/** The documents and invitations that every handover moves. */
export function HandoverWork({ preview: { documents, invitations } }: { preview: HandoverPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const count = documents.length + invitations.length;
  return (
    <Section title={t('directory.handover.work')} trailing={t('directory.handover.workCount', { count })}>
      <ListCard dividerInset={dividerInsets.avatar}>
        {count === 0 && <ListRow title={t('directory.handover.noWork')} titleColor="textSecondary" />}
        {documents.map((document) => (
          <ListRow
            key={document.id}
            leading={<IconContainer icon="document-text-outline" tone="primary" />}
            title={document.title}
            maxTitleLines={2}
            subtitle={t(document.isSender ? 'directory.handover.sentDocument' : 'directory.handover.receivedDocument')}
          />
        ))}
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.meetingId}
            leading={<IconContainer icon="calendar-outline" tone="indigo" />}
            title={invitation.title}
            maxTitleLines={2}
            subtitle={joinDetails(formatInstant(invitation.startAt), t('directory.handover.invitationHint'))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
