import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const USED_ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'the connection indicator',
  CAMERA: 'photographing a document',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which throws at launch without it on Android 14',
  INTERNET: 'the server',
  POST_NOTIFICATIONS: 'notifications',
  RECEIVE_BOOT_COMPLETED: 'restoring reminders and the background task after a reboot',
  SCHEDULE_EXACT_ALARM: 'a reminder at its due time',
  VIBRATE: 'haptic feedback',
  WAKE_LOCK: 'the background task',
  WRITE_EXTERNAL_STORAGE: 'the camera before Android 10',
};

function runExpoConfig(): string {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, commandArguments, { env, encoding: 'utf8', stdio: 'pipe' });
}

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function readLibraryPermissions(): string[] {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

const { android, ios } = JSON.parse(runExpoConfig())._internal.modResults;
const { manifest } = android.manifest;

test('Android gets only the permissions that the app uses', () => {
  const entries: Record<string, string>[] = manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([...readLibraryPermissions(), ...entries.map((entry) => entry['android:name'])]);
  for (const entry of entries.filter((entry) => entry['tools:node'] === 'remove')) {
    permissions.delete(entry['android:name']);
  }

  const expectedPermissions = Object.keys(USED_ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`);
  expect([...permissions].sort()).toEqual(expectedPermissions);
});

test('Android allows neither backups nor plain HTTP', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
});

test('iOS describes only the permissions that the app uses, without a library default', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const customDescription = expect.stringMatching(/^用于/);

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCalendarsUsageDescription: customDescription,
    NSCalendarsWriteOnlyAccessUsageDescription: customDescription,
    NSCameraUsageDescription: customDescription,
    NSLocalNetworkUsageDescription: customDescription,
    NSPhotoLibraryUsageDescription: customDescription,
  });
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('a release build rejects a plain HTTP server', () => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: 'http://heshu.example' });

  expect(() => jest.requireActual('@/app.config')).toThrow('a release build requires an https:// address');
});
