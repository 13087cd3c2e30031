import { getServerUrl } from '@/config/environment';
import type { DeviceServices } from '@/services/device/types';

import { PdfRenderer } from './PdfRenderer';
import { dateTimePicker } from './dateTimePicker';
import { recordDeviceCall } from './deviceCalls';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createFilePart, shareFile } from './fileTransfer';
import { network } from './network';
import { notificationCenter } from './notificationCenter';
import { createLocalStorage } from './storage';

export function createBrowserServices(): DeviceServices {
  return {
    // Each end-to-end worker stores the address of its own server here.
    serverUrl: localStorage.getItem('serverUrl') ?? getServerUrl(),
    deviceName: 'Browser preview',
    secureStorage: createLocalStorage('secure'),
    preferenceStorage: createLocalStorage('preference'),
    recordStorage: createLocalStorage('record'),
    cachedFiles: createFileStore('documents'),
    queuedFiles: createFileStore('queued'),
    network,
    notificationCenter,
    filePicker,
    display: {
      maximizeBrightness() {
        recordDeviceCall('maximizeBrightness');
        return () => recordDeviceCall('restoreBrightness');
      },
      blockScreenshots() {
        recordDeviceCall('blockScreenshots');
        return () => recordDeviceCall('allowScreenshots');
      },
    },
    dateTimePicker,
    PdfRenderer,
    createFilePart,
    shareFile,
    deleteTemporaryFiles: async () => recordDeviceCall('deleteTemporaryFiles'),
    addCalendarEvent: async (event) => recordDeviceCall('addCalendarEvent', event),
    openUrl: async (url) => recordDeviceCall('openUrl', url),
    reportError: (error) => window.reportError(error),
  };
}
