import type { DocumentsSummary } from '@/services/api/generated';

export function DocumentsTile(_props: { summary: DocumentsSummary }): null {
  return null;
}
