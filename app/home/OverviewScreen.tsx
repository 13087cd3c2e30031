import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessPassButton } from '@/components/access/AccessPassButton';
import { MissingSummaryCard } from '@/components/home/MissingSummaryCard';
import { OverviewCard } from '@/components/home/OverviewCard';
import { SetupChecklist } from '@/components/home/SetupChecklist';
import { Shortcuts } from '@/components/home/Shortcuts';
import { NextMeetingCard } from '@/components/meetings/NextMeetingCard';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { SmsOutageBanner } from '@/components/sms/SmsOutageBanner';
import { Screen, ScrollContent, Skeleton } from '@/components/ui';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** Does not use `QueryView`: the tiles are the only way to most screens, so they stay when the summary is missing. */
export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHomeSummary();
  const isOfficeAdmin = useHasRole('officeAdmin');
  useRefetchOnFocus(query.refetch);
  const summary = query.data;
  const isFirstLoad = query.isPending && !query.isPaused && !query.isFetched;
  return (
    <Screen
      kind="tab"
      title={t('common.appName')}
      leadingAction={<AccessPassButton />}
      headerAction={<NotificationsButton />}
    >
      {isFirstLoad ? (
        <Skeleton shape="tiles" />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {summary?.sms && <SmsOutageBanner summary={summary.sms} />}
          {summary ? <OverviewCard summary={summary} /> : <MissingSummaryCard query={query} />}
          {summary && <NextMeetingCard summary={summary.meetings} />}
          {summary && isOfficeAdmin && <SetupChecklist summary={summary.directory} />}
          <Shortcuts summary={summary} />
        </ScrollContent>
      )}
    </Screen>
  );
}
