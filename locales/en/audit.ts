import type * as source from '@/locales/zh-CN/audit';
import type { Translation } from '@/types/translation';

export const audit: Translation<typeof source.audit> = {};
