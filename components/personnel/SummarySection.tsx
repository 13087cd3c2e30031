import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, ListRow, ModalScreen, SectionHeader, VirtualListCard, type ListRowProps } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { joinDetails } from '@/utils/text';

interface SummarySectionProps<Item> {
  title: string;
  countLabel: string;
  summary: Pick<ListRowProps, 'leading' | 'title' | 'subtitle'>;
  /** Not empty. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A section with one summary row, which opens the full list of `items`. */
export function SummarySection<Item>({
  title,
  countLabel,
  summary,
  items,
  renderItem,
}: SummarySectionProps<Item>): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <SectionHeader title={joinDetails(title, countLabel)} />
      <ListCard>
        <ListRow {...summary} isTitleStrong onPress={() => setIsListOpen(true)} />
      </ListCard>
      {isListOpen && (
        <ModalScreen title={title} onClose={() => setIsListOpen(false)}>
          <VirtualListCard
            items={items}
            header={<SectionHeader title={countLabel} />}
            emptyState={<View />}
            dividerInset={dividerInsets.avatar}
            renderRow={renderItem}
          />
        </ModalScreen>
      )}
    </>
  );
}
