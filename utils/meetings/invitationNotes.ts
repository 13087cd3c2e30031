import type { TFunction } from 'i18next';

import type { ColorToken } from '@/constants/theme';
import type { InvitationDetail, InvitationResponse } from '@/services/api/generated';
import type { DateFormatter } from '@/utils/dateFormatter';
import { joinDetails } from '@/utils/text';

import { hasRelevantSmsFailure } from './tally';

interface InvitationNote {
  text: string;
  color: ColorToken;
}

interface NoteContext {
  t: TFunction;
  formatInstant: DateFormatter['formatInstant'];
  maxSendCount: number;
  /** False once the meeting has started or is cancelled, when no call is suggested. */
  acceptsResponses: boolean;
}

/** Return the lines under an invitee's name in the tally. */
export function listInvitationNotes(invitation: InvitationDetail, context: NoteContext): InvitationNote[] {
  const { t, formatInstant } = context;
  const notes = [getStatusNote(invitation, context)];
  const declineDetails = formatDeclineDetails(invitation, t);
  if (declineDetails) {
    notes.push({ text: declineDetails, color: 'textPrimary' });
  }
  for (const text of invitation.replies) {
    notes.push({ text: t('meetings.notes.reply', { text }), color: 'textPrimary' });
  }
  if (invitation.needsCall) {
    notes.push({ text: t('meetings.notes.ambiguous'), color: 'warning' });
  }
  if (invitation.needsReconfirmation) {
    notes.push({ text: t('meetings.tally.groups.needsReconfirmation'), color: 'warning' });
  }
  if (invitation.unansweredCallAt) {
    const time = formatInstant(invitation.unansweredCallAt);
    notes.push({ text: t('meetings.notes.unansweredCall', { time }), color: 'warning' });
  }
  return notes;
}

export function formatDeclineDetails(
  { declineReason, substitute }: Omit<InvitationResponse, 'status'>,
  t: TFunction,
): string {
  return [declineReason, substitute && t('meetings.notes.substitute', { name: substitute })].filter(Boolean).join('\n');
}

function getStatusNote(
  invitation: InvitationDetail,
  { t, maxSendCount, acceptsResponses }: NoteContext,
): InvitationNote {
  const { person, status, channel, sendCount, smsStatus, smsFailureReason, recordedByName } = invitation;
  if (hasRelevantSmsFailure(invitation)) {
    const isOutcomeUnknown = smsFailureReason === 'outcome_unknown';
    return {
      text: t(isOutcomeUnknown ? 'meetings.notes.outcomeUnknown' : 'meetings.smsStatus.failed'),
      color: 'error',
    };
  }
  const position = joinDetails(person.departmentName, person.title);
  if (channel) {
    const statusText = t(`meetings.tally.counts.${status}`);
    const channelText = t(`meetings.channel.${channel}`, { name: recordedByName });
    return {
      text: `${position}\n${joinDetails(statusText, channelText)}`,
      color: 'textSecondary',
    };
  }
  if (acceptsResponses && sendCount >= maxSendCount && smsStatus !== 'queued') {
    return { text: t('meetings.notes.limitReached', { sendCount, maxSendCount }), color: 'warning' };
  }
  const smsText = t(`meetings.smsStatus.${smsStatus ?? 'none'}`);
  const sendCountText = sendCount > 0 && t('meetings.notes.sendCount', { sendCount, maxSendCount });
  return { text: `${position}\n${joinDetails(smsText, sendCountText)}`, color: 'textSecondary' };
}
