import type { MeetingsSummary } from '@/services/api/generated';

export function MeetingsTile(_props: { summary: MeetingsSummary }): null {
  return null;
}

export function MeetingTallyTile(_props: { summary: MeetingsSummary }): null {
  return null;
}
