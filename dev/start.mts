/** Start the server, Metro for a phone, and the browser preview. `--lan` serves a phone on the same network. */
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

const SERVER_PORT = process.env.SERVER_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) {
    throw new Error('--lan requires a network interface with an external IPv4 address');
  }
  return lanInterface.address;
}

const isLan = process.argv.includes('--lan');
const host = isLan ? (process.env.LAN_ADDRESS ?? findLanAddress()) : '127.0.0.1';
const env = {
  EXPO_PUBLIC_SERVER_URL: `http://${host}:${SERVER_PORT}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
  // Expo's CLI needs `Promise.withResolvers` to rebuild a bundle, and Node 20 lacks it.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --import ${import.meta.resolve('promise.withresolvers/auto')}`,
};

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Metro for a development build: http://${host}:${METRO_PORT}`);

const { result } = concurrently(
  [
    { name: 'server', command: `poetry run python -m dev --host ${host} --port ${SERVER_PORT}`, cwd: 'server' },
    { name: 'phone', command: `expo start --dev-client ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
