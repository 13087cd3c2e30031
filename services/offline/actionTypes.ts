import type { DeviceServices } from '@/services/device/types';

export interface ActionContext {
  /** Stable across attempts. A create sends it as the record's id. */
  actionId: string;
  /** When the user acted, as an ISO 8601 instant on the phone's clock. */
  createdAt: string;
  device: DeviceServices;
}
