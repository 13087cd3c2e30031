import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { listMenus, type MenuListResponse } from '@/services/api/generated';
import { listMenusQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { addClockOffset, type ClockOffset } from '@/utils/clockOffset';

export type MenuList = MenuListResponse & ClockOffset;

/** Four weeks of menus from `startDate`. Without it they start this week, and the key is the same on every day. */
export function buildMenusOptions(startDate?: string): UseQueryOptions<MenuList> {
  const request = startDate ? { query: { startDate } } : {};
  return queryOptions<MenuList>({
    queryKey: listMenusQueryKey(request),
    queryFn: async ({ signal }) => addClockOffset((await listMenus({ ...request, signal })).data),
  });
}
