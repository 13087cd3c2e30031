import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/utils/dateFormatter';

export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  return useMemo(() => createDateFormatter(t, i18n.language), [t, i18n.language]);
}
