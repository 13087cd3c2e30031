import type { DocumentErrorCode } from '@/services/api/generated';

export const documents = {};

export const documentsErrors = { file_too_large: '' } satisfies Record<DocumentErrorCode, string>;

/** The name of each queued action. */
export const documentsActionNames = { markStepRead: '标记已阅' };
