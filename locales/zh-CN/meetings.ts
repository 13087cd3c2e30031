import type { MeetingErrorCode } from '@/services/api/generated';

export const meetings = {};

export const meetingsErrors = { meeting_started: '' } satisfies Record<MeetingErrorCode, string>;

/** The name of each queued action. */
export const meetingsActionNames = {};
