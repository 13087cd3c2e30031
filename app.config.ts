import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'cn.heshu.app';
const BRAND_COLOR = '#2e78b7';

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
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ['expo-build-properties', { android: { enableMinifyInReleaseBuilds: true } }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
