import type { AccessErrorCode } from '@/services/api/generated';

export const access = {};

export const accessErrors = { duplicate_door_name: '' } satisfies Record<AccessErrorCode, string>;
