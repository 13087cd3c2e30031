import type { InfiniteData } from '@tanstack/react-query';

/** Spread into `useInfiniteQuery` after a generated `…InfiniteOptions()`. */
export const pagingOptions = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
