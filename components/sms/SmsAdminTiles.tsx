import type { SmsSummary } from '@/services/api/generated';

export function SmsAdminTiles(_props: { summary: SmsSummary }): null {
  return null;
}
