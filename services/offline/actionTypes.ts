import type { DeviceServices, LocalFile } from '@/services/device/types';

export interface ActionContext {
  /** Stable across attempts. A create sends it as the record's id. */
  actionId: string;
  device: DeviceServices;
  /** Spread into the request. It holds the token of the person who acted, whoever is signed in by then. */
  requestOptions: { auth: string; signal: AbortSignal };
  /** The queue's copy of the file that was enqueued with the action. */
  attachment: LocalFile | null;
  /** Report the uploaded share of the attachment, from 0 to 1. */
  reportProgress(fraction: number): void;
}
