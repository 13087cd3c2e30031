import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText, Typography } from '@/components/ui';
import type { ListedMenu } from '@/hooks/dining/useMenus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { getDayOffset } from '@/utils/dates';

/** A menu's cutoff, highlighted while it is due later today. */
export function CutoffLabel({ menu }: { menu: ListedMenu }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatInstant } = useDateFormatter();
  const isDueToday = getDayOffset(menu.cutoffAt, useNow()) === 0 && !menu.isLocked;
  return isDueToday ? (
    <IconText icon="time-outline" color="warning" isStrong>
      {t('dining.closesToday', { time: formatClockTime(menu.cutoffAt) })}
    </IconText>
  ) : (
    <Typography variant="bodySmall" color="textSecondary">
      {t(menu.isLocked ? 'dining.closedAt' : 'dining.closesAt', { time: formatInstant(menu.cutoffAt) })}
    </Typography>
  );
}
