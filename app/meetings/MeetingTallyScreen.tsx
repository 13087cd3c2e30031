import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationBanner } from '@/components/meetings/CancellationBanner';
import { InvitationList } from '@/components/meetings/InvitationList';
import { ResponseGroupRows } from '@/components/meetings/ResponseGroupRows';
import { TallyBar } from '@/components/meetings/TallyBar';
import { TallyMenu } from '@/components/meetings/TallyMenu';
import { TallySummaryCard } from '@/components/meetings/TallySummaryCard';
import { Banner, QueryView, Screen } from '@/components/ui';
import { useTally } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';
import { FOLLOW_UP_GROUPS, getGroupInvitations } from '@/utils/meetings/tally';

export function MeetingTallyScreen({ route }: StackScreenProps<'MeetingTally'>): ReactElement {
  const { t } = useTranslation();
  const query = useTally(route.params.meetingId);
  return (
    <Screen title={t('meetings.tally.title')} headerAction={query.data && <TallyMenu tally={query.data} />}>
      <QueryView query={query} skeleton="detail">
        {(tally) => (
          <>
            {tally.meeting.state === 'cancelled' && <CancellationBanner />}
            {tally.isSmsStalled && (
              <Banner isFullWidth icon="alert-circle-outline" text={t('meetings.tally.smsStalled')} />
            )}
            <InvitationList
              tally={tally}
              groups={FOLLOW_UP_GROUPS}
              query={query}
              header={<TallySummaryCard tally={tally} />}
              footer={<ResponseGroupRows tally={tally} />}
              emptyState={
                <>
                  {!tally.isSmsStalled && getGroupInvitations(tally, 'needsReconfirmation').length === 0 && (
                    <Banner tone="success" icon="checkmark-circle-outline" text={t('meetings.tally.noFollowUp')} />
                  )}
                  <ResponseGroupRows tally={tally} />
                </>
              }
            />
            <TallyBar tally={tally} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
