import type * as source from '@/locales/zh-CN/vehicles';
import type { Translation } from '@/types/translation';

export const vehicles: Translation<typeof source.vehicles> = {};

export const vehiclesErrors: Translation<typeof source.vehiclesErrors> = {
  vehicle_overlap: '',
  driver_overlap: '',
  insufficient_seats: '',
};

export const vehiclesActionNames: Translation<typeof source.vehiclesActionNames> = {};
