export type DeviceErrorCode =
  'camera_permission_denied' | 'calendar_permission_denied' | 'download_failed' | 'attachment_missing';

export class DeviceError extends Error {
  constructor(
    readonly code: DeviceErrorCode,
    options?: ErrorOptions,
  ) {
    super(`device operation failed with code=${code}`, options);
  }
}
