import type { InboxTab } from '@/services/api/generated';

export type DocumentsRoutes = {
  DocumentDetail: { documentId: string };
  /** `sourceId` is a draft to finish, or a returned or withdrawn document to resubmit. */
  DocumentForm: { sourceId: string } | undefined;
  Delegation: undefined;
};

export type DocumentInboxParams = { tab: InboxTab } | undefined;
