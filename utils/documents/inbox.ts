import type { DocumentsSummary, InboxTab } from '@/services/api/generated';

/** Return To sign, unless the person has only documents to read. */
export function getDefaultTab(summary: DocumentsSummary | undefined): InboxTab {
  return summary?.pendingSignCount === 0 && summary.pendingReadCount > 0 ? 'toRead' : 'toSign';
}

export function isTaskTab(tab: InboxTab): boolean {
  return tab === 'toRead' || tab === 'toSign';
}
