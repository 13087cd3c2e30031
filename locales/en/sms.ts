import type * as source from '@/locales/zh-CN/sms';
import type { Translation } from '@/types/translation';

export const sms: Translation<typeof source.sms> = {};
