import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Directory, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';

import { getServerUrl } from '@/config/environment';
import type { DeviceServices } from '@/services/device/types';

import { PdfRenderer } from './PdfRenderer';
import { addCalendarEvent } from './calendar';
import { dateTimePicker } from './dateTimePicker';
import { display } from './display';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createFilePart, shareFile } from './fileTransfer';
import { createNetworkMonitor } from './network';
import { createRecordStorage, secureStorage } from './storage';

export function createNativeServices(): DeviceServices {
  const serverUrl = getServerUrl();
  return {
    serverUrl,
    deviceName: modelName ?? '',
    secureStorage,
    preferenceStorage: AsyncStorage,
    recordStorage: createRecordStorage(),
    cachedFiles: createFileStore(new Directory(Paths.cache, 'documents')),
    queuedFiles: createFileStore(new Directory(Paths.document, 'queued')),
    network: createNetworkMonitor(serverUrl),
    filePicker,
    display,
    dateTimePicker,
    PdfRenderer,
    createFilePart,
    shareFile,
    addCalendarEvent,
    openUrl: async (url) => {
      await openURL(url);
    },
  };
}
