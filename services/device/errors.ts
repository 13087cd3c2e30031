export type DeviceErrorCode = 'camera_permission_denied' | 'calendar_permission_denied';

export class DeviceError extends Error {
  constructor(readonly code: DeviceErrorCode) {
    super(`device operation failed with code=${code}`);
  }
}
