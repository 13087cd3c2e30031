import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, IconButton } from '@/components/ui';
import { useTallyExport } from '@/hooks/meetings/useTallyMutations';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { MeetingTally } from '@/services/api/generated';
import { describeResend } from '@/utils/meetings/tallyText';

import { ResendButton } from './ResendButton';

export function TallyBar({ tally }: { tally: MeetingTally }): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useTallyExport(tally.meeting.id);
  const isNarrowScreen = useIsNarrowScreen();
  const exportProps = { icon: 'download-outline', label: t('common.export'), onPress: exportFile } as const;
  const hasUnconfirmed = tally.unconfirmedLeaders.length + tally.unconfirmedStaff.length > 0;
  const canResend = hasUnconfirmed && tally.meeting.allowedActions.includes('resend');
  const hint = describeResend(tally, { t, maxNameCount: 1 }).join(
    isNarrowScreen ? '\n' : t('meetings.clauseSeparator'),
  );
  return (
    <BottomBar hint={canResend ? hint : undefined}>
      {canResend && isNarrowScreen ? (
        <IconButton {...exportProps} color="primaryText" fill="primaryContainer" isDisabled={isExporting} />
      ) : (
        <Button {...exportProps} grow={canResend ? undefined : 1} variant="secondary" isLoading={isExporting} />
      )}
      {canResend && <ResendButton tally={tally} />}
    </BottomBar>
  );
}
