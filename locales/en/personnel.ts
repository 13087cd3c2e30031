import type * as source from '@/locales/zh-CN/personnel';
import type { Translation } from '@/types/translation';

export const personnel: Translation<typeof source.personnel> = {};

export const personnelErrors: Translation<typeof source.personnelErrors> = { roster_too_large: '' };
