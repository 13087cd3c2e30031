import type { PersonnelErrorCode } from '@/services/api/generated';

export const personnel = {};

export const personnelErrors = { roster_too_large: '' } satisfies Record<PersonnelErrorCode, string>;
