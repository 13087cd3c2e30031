import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, DateTimeRow, FormSheet, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSaveMenu } from '@/hooks/dining/useMenuMutations';
import type { ListedMenu } from '@/hooks/dining/useMenus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { createFormResolver } from '@/services/api/formResolver';
import type { Meal, MenuCreate } from '@/services/api/generated';
import { validateMenuCreate } from '@/services/api/generated/validators.gen';
import { shiftIsoDate } from '@/utils/dates';
import { isPastCutoff, parseDishNames } from '@/utils/dining/menus';

import { DeleteMenuRow } from './DeleteMenuRow';

/** One meal of one day, and its menu if it has one. */
export interface MenuSlot {
  date: string;
  meal: Meal;
  menu: ListedMenu | undefined;
}

export function MenuFormSheet({ date, meal, menu, onClose }: MenuSlot & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDayWithWeekday } = useDateFormatter();
  const saveMutation = useSaveMenu(menu?.id);
  const { control, formState, handleSubmit } = useForm<MenuCreate>({
    defaultValues: { date, meal, items: menu?.items ?? [], cutoffAt: menu?.cutoffAt ?? null },
    resolver: createFormResolver(validateMenuCreate),
  });
  const items = useController({ control, name: 'items' });
  const itemsError = items.fieldState.error;
  const cutoff = useController({ control, name: 'cutoffAt' });
  const defaultCutoffAt = `${shiftIsoDate(date, -1)}T16:00:00+08:00`;
  const isLocked = isPastCutoff({ cutoffAt: cutoff.field.value ?? defaultCutoffAt }, useNow());
  const [dishText, setDishText] = useState(items.field.value.join('\n'));

  function changeDishText(text: string): void {
    setDishText(text);
    items.field.onChange(parseDishNames(text));
  }

  return (
    <FormSheet
      title={t('dining.mealOfDay', { day: formatDayWithWeekday(date), meal: t(`dining.meals.${meal}`) })}
      isDirty={formState.isDirty}
      onClose={onClose}
      submitButton={{
        label: t(menu ? 'common.save' : 'dining.editor.publish'),
        isLoading: saveMutation.isPending,
        onPress: handleSubmit((values) => saveMutation.mutate(values, { onSuccess: onClose })),
      }}
    >
      <TextField
        multiline
        autoFocus={!menu}
        label={t('dining.editor.dishes')}
        hint={t('dining.editor.dishesHint')}
        value={dishText}
        onChangeText={changeDishText}
        errorMessage={itemsError?.type === 'maxLength' ? t('dining.editor.dishTooLong') : itemsError?.message}
      />
      <View style={styles.rows}>
        <DateTimeRow
          label={t('dining.editor.cutoff')}
          placeholder={t('dining.editor.defaultCutoff')}
          value={cutoff.field.value}
          suggestedValue={defaultCutoffAt}
          onChange={cutoff.field.onChange}
        />
        {isLocked && !menu?.isServed && (
          <Banner isFullWidth icon="lock-closed-outline" text={t('dining.editor.cutoffPassed')} />
        )}
        {menu && <DeleteMenuRow menu={menu} onDeleted={onClose} />}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // A row has its own horizontal padding.
  rows: { marginHorizontal: -spacing.xl },
});
