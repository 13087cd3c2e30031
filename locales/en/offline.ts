import type * as source from '@/locales/zh-CN/offline';
import type { Translation } from '@/types/translation';

export const offline: Translation<typeof source.offline> = {};
