import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuDayList, type MealEntry } from '@/components/dining/MenuDayList';
import { MenuFormSheet, type MenuSlot } from '@/components/dining/MenuFormSheet';
import { BottomBar, Button, QueryView, Screen, ScrollContent, WeekStrip } from '@/components/ui';
import { useCopyPreviousWeek } from '@/hooks/dining/useMenuMutations';
import { useMenus } from '@/hooks/dining/useMenus';
import { useSelectedDate } from '@/hooks/dining/useSelectedDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { requestConfirmation } from '@/services/feedback';
import { getWeekDates, getWeekStart, shiftIsoDate } from '@/utils/dates';
import { MEALS } from '@/utils/dining/menus';

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, selectDate] = useSelectedDate();
  const [editedSlot, setEditedSlot] = useState<MenuSlot | null>(null);
  const { query, menus } = useMenus(selectedDate);
  const listedDates = getWeekDates(selectedDate).filter((date) => date >= selectedDate);

  function getEntries(date: string): MealEntry[] {
    return MEALS.map((meal) => {
      const menu = menus.find((candidate) => candidate.date === date && candidate.meal === meal);
      return { meal, menu, control: <EditMenuButton slot={{ date, meal, menu }} onPress={setEditedSlot} /> };
    });
  }

  return (
    <Screen
      title={t('dining.editor.title')}
      toolbar={<WeekStrip value={selectedDate} markedDates={menus.map(({ date }) => date)} onChange={selectDate} />}
    >
      <QueryView query={query} skeleton="rows">
        {() => (
          <ScrollContent key={selectedDate} onRefresh={query.refetch}>
            <MenuDayList dates={listedDates} getEntries={getEntries} />
          </ScrollContent>
        )}
      </QueryView>
      <BottomBar>
        <CopyPreviousWeekButton date={selectedDate} />
      </BottomBar>
      {editedSlot && <MenuFormSheet {...editedSlot} onClose={() => setEditedSlot(null)} />}
    </Screen>
  );
}

function EditMenuButton({ slot, onPress }: { slot: MenuSlot; onPress: (slot: MenuSlot) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const label = t(slot.menu ? 'common.edit' : 'dining.editor.publish');
  const mealName = t('dining.mealOfDay', { day: formatDay(slot.date), meal: t(`dining.meals.${slot.meal}`) });
  return (
    <Button
      isCompact
      variant={slot.menu ? 'secondary' : 'tonal'}
      icon={slot.menu ? undefined : 'add'}
      label={label}
      accessibilityLabel={`${label} ${mealName}`}
      onPress={() => onPress(slot)}
    />
  );
}

function CopyPreviousWeekButton({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const mutation = useCopyPreviousWeek();
  const monday = getWeekStart(date);

  async function confirmCopy(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dining.editor.copyTitle'),
      message: t('dining.editor.copyMessage', {
        firstDay: formatDay(monday),
        lastDay: formatDay(shiftIsoDate(monday, 6)),
      }),
      confirmLabel: t('dining.editor.copyConfirm'),
    });
    if (isConfirmed) {
      mutation.mutate(date);
    }
  }

  return (
    <Button
      grow={1}
      icon="copy-outline"
      label={t('dining.editor.copy')}
      isLoading={mutation.isPending}
      onPress={confirmCopy}
    />
  );
}
