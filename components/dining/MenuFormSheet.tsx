import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeRow, FormSheet, ListRow, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDeleteMenu, useSaveMenu } from '@/hooks/dining/useMenuMutations';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createFormResolver } from '@/services/api/formResolver';
import type { Meal, MenuCreate, MenuResponse } from '@/services/api/generated';
import { validateMenuCreate } from '@/services/api/generated/validators.gen';
import { requestConfirmation } from '@/services/feedback';
import { shiftIsoDate } from '@/utils/dates';
import { parseDishNames } from '@/utils/dining/menus';

/** One meal of one day, and its menu if it has one. */
export interface MenuSlot {
  date: string;
  meal: Meal;
  menu: MenuResponse | undefined;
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
          suggestedValue={`${shiftIsoDate(date, -1)}T16:00:00+08:00`}
          onChange={cutoff.field.onChange}
        />
        {menu && <DeleteMenuRow menuId={menu.id} onDeleted={onClose} />}
      </View>
    </FormSheet>
  );
}

function DeleteMenuRow({ menuId, onDeleted }: { menuId: string; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeleteMenu();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dining.editor.deleteTitle'),
      message: t('dining.editor.deleteMessage'),
      confirmLabel: t('dining.editor.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(menuId, { onSuccess: onDeleted });
    }
  }

  return (
    <ListRow
      title={t('dining.editor.delete')}
      titleColor="error"
      hasChevron={false}
      isDisabled={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}

const styles = StyleSheet.create({
  // A row has its own horizontal padding.
  rows: { marginHorizontal: -spacing.xl },
});
