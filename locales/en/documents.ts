import type * as source from '@/locales/zh-CN/documents';
import type { Translation } from '@/types/translation';

export const documents: Translation<typeof source.documents> = {};

export const documentsErrors: Translation<typeof source.documentsErrors> = { file_too_large: '' };

export const documentsActionNames: Translation<typeof source.documentsActionNames> = { markStepRead: 'Mark read' };
