import type * as source from '@/locales/zh-CN/notifications';
import type { Translation } from '@/types/translation';

export const notifications: Translation<typeof source.notifications> = {};
