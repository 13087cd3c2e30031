import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useNow } from '@/hooks/useNow';
import type { PersonalMenu } from '@/services/api/generated';
import { buildMenusOptions, type MenuList } from '@/services/dining/queries';
import { getWeekStart, hasElapsed, shiftIsoDate } from '@/utils/dates';
import { isPastCutoff } from '@/utils/dining/menus';

const LOCK_CHECK_INTERVAL_MS = 5000;

export interface ListedMenu extends PersonalMenu {
  /** The cutoff has passed on the server's clock. */
  isLocked: boolean;
  /** The meal has ended on the server's clock. */
  isServed: boolean;
}

/** Return the menus of at least the week of `date` and the week after it. */
export function useMenus(date: string): { query: UseQueryResult<MenuList>; menus: ListedMenu[] } {
  const now = useNow(LOCK_CHECK_INTERVAL_MS);
  // This week and the next share the query that is kept for offline use.
  const isThisOrNextWeek = [now, shiftIsoDate(now, 7)].some((day) => getWeekStart(day) === getWeekStart(date));
  const query = useQuery(buildMenusOptions(isThisOrNextWeek ? undefined : getWeekStart(date)));
  const { menus = [], clockOffsetMs = 0 } = query.data ?? {};
  const serverTime = now + clockOffsetMs;
  return {
    query,
    menus: menus.map((menu) => ({
      ...menu,
      isLocked: isPastCutoff(menu, serverTime),
      isServed: hasElapsed(menu.endAt, serverTime),
    })),
  };
}
