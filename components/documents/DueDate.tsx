import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { getDayOffset, hasElapsed } from '@/utils/dates';

export function DueDate({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDay, formatInstant } = useDateFormatter();
  const now = useNow();
  if (!hasElapsed(dueAt, now)) {
    return <IconText icon="time-outline">{t('documents.dueAt', { time: formatInstant(dueAt) })}</IconText>;
  }
  const dayCount = getDayOffset(now, dueAt);
  return (
    <IconText icon="alert-circle-outline" color="error">
      {dayCount === 0
        ? t('documents.overdueToday', { time: formatClockTime(dueAt) })
        : t('documents.overdueDays', { count: dayCount, day: formatDay(dueAt) })}
    </IconText>
  );
}
