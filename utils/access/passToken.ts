import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const WINDOW_SECONDS = 60;
const MAC_LENGTH = 32;

interface PassTokenFields {
  personId: string;
  keyId: string;
  signingKey: string;
  windowIndex: number;
}

/** Return the token window of `serverTime`, which is in epoch milliseconds, and the seconds until the next one. */
export function getPassWindow(serverTime: number): { windowIndex: number; remainingSeconds: number } {
  const epochSeconds = Math.floor(serverTime / 1000);
  return {
    windowIndex: Math.floor(epochSeconds / WINDOW_SECONDS),
    remainingSeconds: WINDOW_SECONDS - (epochSeconds % WINDOW_SECONDS),
  };
}

/** Return the text of the pass's QR code, as docs/door-readers.md specifies it. */
export function createPassToken({ personId, keyId, signingKey, windowIndex }: PassTokenFields): string {
  const payload = ['P1', personId.replaceAll('-', '').toUpperCase(), keyId, windowIndex].join('.');
  const mac = bytesToHex(hmac(sha256, hexToBytes(signingKey), utf8ToBytes(payload)));
  return `${payload}.${mac.slice(0, MAC_LENGTH).toUpperCase()}`;
}
