import type * as source from '@/locales/zh-CN/access';
import type { Translation } from '@/types/translation';

export const access: Translation<typeof source.access> = {};

export const accessErrors: Translation<typeof source.accessErrors> = { duplicate_door_name: '' };
