import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ListCard, ReorderableList, Screen, ScrollContent, Section } from '@/components/ui';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';

interface OrderEditorProps<Item> {
  title: string;
  sectionTitle: string;
  /** In their saved order. */
  items: Item[];
  mutation: UseMutationResult<unknown, Error, string[]>;
  renderRow: (item: Item, handle: ReactElement) => ReactElement;
}

/** A screen that reorders `items` and saves their ids with `mutation`. */
export function OrderEditor<Item extends { id: string; name: string }>({
  title,
  sectionTitle,
  items,
  mutation,
  renderRow,
}: OrderEditorProps<Item>): ReactElement {
  const { t } = useTranslation();
  // Only ids are stored, so the edit survives a sync that adds or removes an item.
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const orderedItems = [...new Set([...editedIds, ...itemsById.keys()])].flatMap((id) => itemsById.get(id) ?? []);
  const isDirty = orderedItems.some((item, index) => item !== items[index]);
  const closeForm = useCloseAfterSave(isDirty);

  function saveOrder(): void {
    const orderedIds = orderedItems.map(({ id }) => id);
    mutation.mutate(orderedIds, { onSuccess: () => closeForm() });
  }

  return (
    <Screen kind="form" title={title}>
      <ScrollContent>
        <Section title={sectionTitle}>
          <ListCard>
            <ReorderableList
              items={orderedItems}
              keyExtractor={({ id }) => id}
              getItemName={({ name }) => name}
              renderItem={(item, _index, handle) => renderRow(item, handle)}
              onReorder={(reorderedItems) => setEditedIds(reorderedItems.map(({ id }) => id))}
            />
          </ListCard>
        </Section>
      </ScrollContent>
      <BottomBar hint={t('common.reorder.hint')}>
        <Button
          grow={1}
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={mutation.isPending}
          onPress={saveOrder}
        />
      </BottomBar>
    </Screen>
  );
}
