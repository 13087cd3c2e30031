import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { getDayOffset } from '@/utils/dates';

export function useDueLabel(dueAt: string | null): { text: string; isOverdue: boolean } | null {
  const { t } = useTranslation();
  const { formatClockTime, formatDay, formatInstant } = useDateFormatter();
  const now = useNow();
  if (!dueAt) {
    return null;
  }
  if (Date.parse(dueAt) >= now) {
    return { text: t('documents.dueAt', { time: formatInstant(dueAt) }), isOverdue: false };
  }
  const dayCount = getDayOffset(now, dueAt);
  const text =
    dayCount === 0
      ? t('documents.overdueToday', { time: formatClockTime(dueAt) })
      : t('documents.overdueDays', { count: dayCount, day: formatDay(dueAt) });
  return { text, isOverdue: true };
}
