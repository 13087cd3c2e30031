import type { MeetingsSummary } from '@/services/api/generated';

export function NextMeetingCard(_props: { summary: MeetingsSummary }): null {
  return null;
}
