import type * as source from '@/locales/zh-CN/dining';
import type { Translation } from '@/types/translation';

export const dining: Translation<typeof source.dining> = {};

export const diningErrors: Translation<typeof source.diningErrors> = { cutoff_passed: '' };

export const diningActionNames: Translation<typeof source.diningActionNames> = {};
