import type { DoorWithReaderKey } from '@/services/api/generated';

export type AccessRoutes = {
  AccessPass: undefined;
  DoorList: undefined;
  DoorDetail: { doorId: string };
  ReaderKey: { door: DoorWithReaderKey };
  AccessLog: undefined;
};
