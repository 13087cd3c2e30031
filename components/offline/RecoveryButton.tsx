import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { ErrorCode, Failure } from '@/services/api/errors';
import { hasActionType, type QueuedAction } from '@/services/offline/actionQueue';
import { isRetryableRejection } from '@/services/offline/retryPolicy';

const OUTDATED_RESPONSE_CODES: ErrorCode[] = ['meeting_time_changed', 'newer_response_exists'];

/** The step that can still achieve what a rejected action was meant to do, if there is one. */
export function RecoveryButton({ action, failure }: { action: QueuedAction; failure: Failure }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actionQueue } = useServices();
  const now = useNow();
  if (isRetryableRejection(action.type, failure, now)) {
    return <TextButton label={t('common.retry')} onPress={() => actionQueue.retryAction(action.id)} />;
  }
  if (hasActionType(action, 'respondToMeeting') && OUTDATED_RESPONSE_CODES.includes(failure.code)) {
    const openMeeting = (): void => navigation.navigate('MeetingDetail', { meetingId: action.payload.meetingId });
    return <TextButton label={t('offline.queue.respondAgain')} onPress={openMeeting} />;
  }
  return null;
}
