import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useEnqueueAction, useWaitingActions } from '@/hooks/offline/useActionQueue';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import type { ListedMenu } from './useMenus';

export interface BookableMenu extends ListedMenu {
  /** `isBooked` comes from a queued action that the server has not confirmed. */
  isWaiting: boolean;
}

/** Return `menus` with the latest queued action of each overlaid. */
export function useBookableMenus(menus: ListedMenu[]): BookableMenu[] {
  const actions = useWaitingActions('setMealBooking');
  const waitingStates = new Map(actions.map(({ payload }) => [payload.menuId, payload.state]));
  return menus.map((menu) => {
    const waitingState = waitingStates.get(menu.id);
    return {
      ...menu,
      isBooked: waitingState ? waitingState === 'booked' : menu.isBooked,
      isWaiting: waitingState !== undefined,
    };
  });
}

/** Return a function that queues a booking of a menu, or the cancellation of its booking. */
export function useToggleBooking(): (menu: BookableMenu) => Promise<void> {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const enqueueAction = useEnqueueAction();
  return async (menu) => {
    const state = menu.isBooked ? 'cancelled' : 'booked';
    const subject = t(`dining.bookingActions.${state}`, {
      day: formatDay(menu.date),
      meal: t(`dining.meals.${menu.meal}`),
    });
    void Haptics.selectionAsync();
    await enqueueAction({ type: 'setMealBooking', payload: { menuId: menu.id, state }, subject });
  };
}
