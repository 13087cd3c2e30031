import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayHeader, ListCard, ListRow, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ListedMenu } from '@/hooks/dining/useMenus';
import type { Meal } from '@/services/api/generated';

import { CutoffLabel } from './CutoffLabel';

// Each fits the language's widest control, so a row keeps its layout when "Book" becomes "Booked".
const CONTROL_WIDTHS_BY_LANGUAGE: Record<string, number> = { 'zh-CN': 88, en: 112 };

export interface MealEntry {
  meal: Meal;
  /** Undefined while the meal has no menu. */
  menu: ListedMenu | undefined;
  badge?: ReactElement;
  control: ReactElement;
}

interface MenuDayListProps {
  dates: string[];
  getEntries: (date: string) => MealEntry[];
}

/** One card of meals for each day. */
export function MenuDayList({ dates, getEntries }: MenuDayListProps): ReactElement {
  return (
    <View style={styles.list}>
      {dates.map((date) => (
        <MenuDay key={date} date={date} entries={getEntries(date)} />
      ))}
    </View>
  );
}

function MenuDay({ date, entries }: { date: string; entries: MealEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [firstMenu, ...otherMenus] = entries.flatMap((entry) => entry.menu ?? []);
  const hasSharedCutoff = firstMenu !== undefined && otherMenus.every((menu) => menu.cutoffAt === firstMenu.cutoffAt);
  return (
    <>
      <DayHeader date={date} trailing={hasSharedCutoff && <CutoffLabel menu={firstMenu} />} />
      <ListCard>
        {entries.map((entry) => (
          <MealRow key={entry.meal} {...entry} showsCutoff={!hasSharedCutoff} />
        ))}
        {entries.length === 0 && <ListRow title={t('dining.noMenuOnDay')} titleColor="textSecondary" />}
      </ListCard>
    </>
  );
}

function MealRow({ meal, menu, badge, control, showsCutoff }: MealEntry & { showsCutoff: boolean }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Row gap={spacing.lg} style={styles.row}>
      <View style={styles.text}>
        <Row gap={spacing.xs} wraps>
          <Typography isStrong>{t(`dining.meals.${meal}`)}</Typography>
          {badge}
        </Row>
        <Typography variant="bodySmall" color="textSecondary">
          {menu ? menu.items.join(t('common.listSeparator')) : t('dining.notPublished')}
        </Typography>
        {menu && showsCutoff && <CutoffLabel menu={menu} />}
      </View>
      <View style={[styles.control, { minWidth: CONTROL_WIDTHS_BY_LANGUAGE[i18n.language] }]}>{control}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The first header replaces the padding above the list.
  list: { marginTop: -spacing.lg },
  row: { minHeight: 70, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  text: { flex: 1 },
  control: { alignSelf: 'flex-start' },
});
