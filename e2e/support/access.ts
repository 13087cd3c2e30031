import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PNG } from 'pngjs';

import type { DoorWithReaderKey } from '@/services/api/generated';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverProcess';
import type { Account, TestServer } from './testServer';
import { t } from './translations';

export async function createDoor(manager: Account, name: string, people: Account[]): Promise<DoorWithReaderKey> {
  const { data: door } = await manager.api.post('/doors', { name });
  for (const person of people) {
    await manager.api.put(`/doors/${door.id}/grants/${person.id}`, { active: true });
  }
  return door;
}

export function getReaderUrl(server: TestServer, door: DoorWithReaderKey): string {
  return `${server.url}/access/readers/${door.readerKey}`;
}

/** Decode the pixels of the QR code on the pass screen. */
export async function decodePassCode(page: Page): Promise<string> {
  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: t('access.pass.codeLabel') }).screenshot(),
  );
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) {
    throw new Error(`the pass image (width=${width}, height=${height}) holds no readable QR code`);
  }
  return code.data;
}

/** Run the fake door reader once, and return "allowed" or "denied". */
export async function scanAtReader(readerUrl: string, content: string): Promise<string> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.fake_door_reader', readerUrl, content], {
    cwd: SERVER_DIRECTORY,
  });
  return stdout.trim();
}
