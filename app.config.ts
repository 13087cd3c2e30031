import type { ExpoConfig } from 'expo/config';

import nativeStrings from './locales/native/zh-Hans.json';
import { version } from './package.json';

const APPLICATION_ID = 'cn.heshu.app';
const BRAND_COLOR = '#2e78b7';

/** Added by the project template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
];

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error(`a release build requires an https:// address, but EXPO_PUBLIC_SERVER_URL=${serverUrl}`);
}

const config: ExpoConfig = {
  name: '合署',
  slug: 'heshu',
  scheme: 'heshu',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/native/en.json', 'zh-Hans': './locales/native/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...nativeStrings.ios,
      CFBundleAllowMixedLocalizations: true,
      // A development build reaches Metro and the development server over plain HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withBackupExclusion',
    // The plugin adds a source map upload to the native build, which fails without a Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    'expo-background-task',
    ['expo-build-properties', { android: { enableMinifyInReleaseBuilds: true, usesCleartextTraffic: false } }],
    ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-localization',
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
