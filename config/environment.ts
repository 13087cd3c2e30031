export { version as APP_VERSION } from '@/package.json';

/** Crash reports are off without it. */
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');
  }
  return serverUrl.replace(/\/+$/, '');
}
