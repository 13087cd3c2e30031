import type { SmsSummary } from '@/services/api/generated';

export function SmsOutageBanner(_props: { summary: SmsSummary }): null {
  return null;
}
