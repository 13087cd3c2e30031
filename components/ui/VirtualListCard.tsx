import type { ReactElement, ReactNode } from 'react';

import { ListCardSegment } from './ListCardSegment';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface VirtualListCardProps<Item> extends Omit<VirtualListProps<Item>, 'renderItem' | 'getItemType' | 'hasGaps'> {
  dividerInset?: number;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Consecutive items with the same key form a section, which has its own card. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeader?: (firstItem: Item) => ReactNode;
}

/** A `VirtualList` whose rows look like one `ListCard`, or like one for each section. */
export function VirtualListCard<Item>({
  dividerInset,
  renderRow,
  getSectionKey,
  renderSectionHeader,
  ...listProps
}: VirtualListCardProps<Item>): ReactElement {
  function isInSameSection(item: Item, otherIndex: number): boolean {
    const otherItem = listProps.items[otherIndex];
    return otherItem !== undefined && getSectionKey?.(otherItem) === getSectionKey?.(item);
  }

  return (
    <VirtualList
      {...listProps}
      renderItem={({ item, index }) => {
        const isFirst = !isInSameSection(item, index - 1);
        return (
          <>
            {isFirst && renderSectionHeader?.(item)}
            <ListCardSegment isFirst={isFirst} isLast={!isInSameSection(item, index + 1)} dividerInset={dividerInset}>
              {renderRow(item, index)}
            </ListCardSegment>
          </>
        );
      }}
    />
  );
}
