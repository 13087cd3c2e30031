import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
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
import { createNotificationCenter } from './notificationCenter';
import { createRecordStorage, secureStorage } from './storage';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createNativeServices(): DeviceServices {
  const serverUrl = getServerUrl();
  return {
    serverUrl,
    deviceName: modelName ?? '',
    secureStorage,
    preferenceStorage: AsyncStorage,
    recordStorage: createRecordStorage(),
    // Not in the cache directory, which the system can clear while the user is offline.
    cachedFiles: createFileStore(new Directory(Paths.document, 'documents')),
    queuedFiles: createFileStore(new Directory(Paths.document, 'queued')),
    network: createNetworkMonitor(serverUrl),
    notificationCenter: createNotificationCenter(),
    filePicker,
    display,
    dateTimePicker,
    PdfRenderer,
    createFilePart,
    shareFile,
    deleteTemporaryFiles,
    addCalendarEvent,
    openUrl: async (url) => {
      await openURL(url);
    },
    reportError: (error) => void captureException(error),
  };
}
