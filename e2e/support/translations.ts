import type { ParseKeys } from 'i18next';

import { i18n } from '@/config/i18n';

const WILDCARD = '\uE000';

/** The app's text in the language of the running test. */
export const { t } = i18n;

/** Return a pattern for text that starts with a message. A placeholder that `values` lacks matches any text. */
export function matchStart(key: ParseKeys, values: Record<string, string | number> = {}): RegExp {
  const message = t(key, { ...values, missingInterpolationHandler: () => WILDCARD });
  return new RegExp(`^${RegExp.escape(message).replaceAll(WILDCARD, '.+')}`);
}
