export { version as APP_VERSION } from '@/package.json';

export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');
  }
  return serverUrl.replace(/\/+$/, '');
}
