import { setMealBooking, type BookingState } from '@/services/api/generated';
import type { ActionContext } from '@/services/offline/actionTypes';

export const diningActions = {
  setMealBooking: ({ menuId, state }: { menuId: string; state: BookingState }, { requestOptions }: ActionContext) =>
    setMealBooking({ ...requestOptions, path: { menu_id: menuId }, body: { state } }),
};
