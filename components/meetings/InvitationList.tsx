import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, VirtualListCard } from '@/components/ui';
import { dividerInsets, spacing } from '@/constants/theme';
import type { InvitationDetail, MeetingTally } from '@/services/api/generated';
import { buildTallyRows, type TallyGroup } from '@/utils/meetings/tally';
import { joinDetails } from '@/utils/text';

import { CallResultSheet } from './CallResultSheet';
import { InvitationRow } from './InvitationRow';

interface InvitationListProps {
  tally: MeetingTally;
  groups: readonly TallyGroup[];
  query: UseQueryResult;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

/** The invitees of `groups`, each group under its heading. */
export function InvitationList({ tally, groups, header, footer, ...listProps }: InvitationListProps): ReactElement {
  const [calledInvitation, setCalledInvitation] = useState<InvitationDetail | null>(null);
  return (
    <>
      <VirtualListCard
        {...listProps}
        items={buildTallyRows(tally, groups)}
        header={header && <View style={styles.spaced}>{header}</View>}
        footer={footer && <View style={styles.spaced}>{footer}</View>}
        keyExtractor={(row) => row.invitation.id}
        dividerInset={dividerInsets.avatar}
        getSectionKey={(row) => row.group}
        renderSectionHeader={({ group, groupSize }) => <GroupHeader group={group} count={groupSize} />}
        renderRow={({ invitation }) => (
          <InvitationRow invitation={invitation} tally={tally} onRecordCall={() => setCalledInvitation(invitation)} />
        )}
      />
      {calledInvitation && <CallResultSheet invitation={calledInvitation} onClose={() => setCalledInvitation(null)} />}
    </>
  );
}

function GroupHeader({ group, count }: { group: TallyGroup; count: number }): ReactElement {
  const { t } = useTranslation();
  const title = joinDetails(t(`meetings.tally.groups.${group}`), t('common.personCount', { count }));
  return group === 'unconfirmedLeaders' ? (
    <SectionHeader title={title} icon="alert-circle-outline" color="warning" />
  ) : (
    <SectionHeader title={title} />
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.lg },
});
