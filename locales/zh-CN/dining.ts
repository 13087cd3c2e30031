import type { DiningErrorCode } from '@/services/api/generated';

export const dining = {};

export const diningErrors = { cutoff_passed: '' } satisfies Record<DiningErrorCode, string>;

/** The name of each queued action. */
export const diningActionNames = {};
