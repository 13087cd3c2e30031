import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, ModalScreen, SectionHeader, VirtualListCard, type ListRowProps } from '@/components/ui';
import { dividerInsets, spacing } from '@/constants/theme';

interface SummarySectionProps<Item> {
  title: string;
  summary: Pick<ListRowProps, 'leading' | 'title' | 'subtitle'>;
  /** Not empty. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A section with one summary row, which opens the full list of `items`. */
export function SummarySection<Item>({ title, summary, items, renderItem }: SummarySectionProps<Item>): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        <ListRow {...summary} isTitleStrong onPress={() => setIsListOpen(true)} />
      </ListCard>
      {isListOpen && (
        <ModalScreen title={title} onClose={() => setIsListOpen(false)}>
          <VirtualListCard
            items={items}
            header={<View style={styles.topMargin} />}
            emptyState={<View />}
            dividerInset={dividerInsets.avatar}
            renderRow={renderItem}
          />
        </ModalScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topMargin: { height: spacing.lg },
});
