import type * as source from '@/locales/zh-CN/meetings';
import type { Translation } from '@/types/translation';

export const meetings: Translation<typeof source.meetings> = {};

export const meetingsErrors: Translation<typeof source.meetingsErrors> = { meeting_started: '' };

export const meetingsActionNames: Translation<typeof source.meetingsActionNames> = {};
