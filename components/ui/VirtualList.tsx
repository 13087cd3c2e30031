import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ScrollContent } from './ScrollContent';
import { TextButton } from './TextButton';
import { useRefreshControl, type Refetch } from './useRefreshControl';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  items: readonly Item[];
  /** The query behind `items`, for pull to refresh. An infinite query also loads its next page. */
  query?: {
    refetch: Refetch;
    hasNextPage?: boolean;
    isFetchNextPageError?: boolean;
    fetchNextPage?: () => unknown;
  };
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
  emptyState: ReactElement;
  /** Each item is its own card, with a gap above it. */
  hasGaps?: boolean;
}

export function VirtualList<Item>({
  items,
  query,
  header,
  footer,
  emptyState,
  hasGaps,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query?.refetch);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query?.refetch}>
        <View style={styles.emptyHeader}>{header}</View>
        {emptyState}
      </ScrollContent>
    );
  }

  const fetchNextPage = (): void => void query?.fetchNextPage?.();
  const nextPageFooter = query?.isFetchNextPageError ? (
    <TextButton label={t('common.loadMore')} onPress={fetchNextPage} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
  );

  return (
    <FlashList
      {...listProps}
      tabIndex={0}
      data={items}
      refreshControl={refreshControl}
      ListHeaderComponent={header ?? (hasGaps ? Gap : undefined)}
      ListFooterComponent={query?.hasNextPage ? nextPageFooter : footer}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      onEndReached={query?.hasNextPage ? fetchNextPage : undefined}
      // The default would scroll a newly inserted first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a floating action button.
  content: { paddingHorizontal: spacing.xl, paddingBottom: sizes.floatingActionButton + spacing.xxxl },
  emptyHeader: { marginTop: -spacing.lg },
  gap: { height: spacing.lg },
  spinner: { padding: spacing.xl },
});
