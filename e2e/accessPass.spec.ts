import type { DoorWithReaderKey } from '@/services/api/generated';

import { createDoor, decodePassCode, getReaderUrl, scanAtReader } from './support/access';
import { HOUR_MS, setPhoneTime } from './support/clock';
import { expect, test } from './support/fixtures';
import { disconnect, restartOffline, waitForStoredQuery } from './support/offline';
import { getDeviceCalls, getVisibleText, pressButton } from './support/preview';
import type { Account } from './support/testServer';

const DAY_MS = 24 * HOUR_MS;

let manager: Account;
let holder: Account;
let door: DoorWithReaderKey;

test.beforeEach(async ({ server }) => {
  manager = await server.createAccount({ roles: ['affairsManager'] });
  holder = await server.createAccount();
  door = await createDoor(manager, '东门', [holder]);
});

test('the whole code is on screen one tap from Home', async ({ page, openApp }) => {
  await openApp(holder);

  await pressButton(page, '门禁通行 可通行 1 处');

  await expect(page.getByRole('img', { name: '通行码' })).toBeInViewport({ ratio: 1 });
});

test('the QR code that the app draws opens the door', async ({ page, server, openApp }) => {
  await openApp(holder);

  await pressButton(page, /^门禁通行/);

  expect(await scanAtReader(getReaderUrl(server, door), await decodePassCode(page))).toBe('allowed');
});

test('the pass brightens the screen and blocks screenshots until it is closed', async ({ page, openApp }) => {
  await openApp(holder);

  await pressButton(page, /^门禁通行/);
  await expect.poll(() => getDeviceCalls(page, 'maximizeBrightness')).toHaveLength(1);
  expect(await getDeviceCalls(page, 'blockScreenshots')).toHaveLength(1);

  await pressButton(page, '返回');
  await expect.poll(() => getDeviceCalls(page, 'restoreBrightness')).toHaveLength(1);
  expect(await getDeviceCalls(page, 'allowScreenshots')).toHaveLength(1);
});

test('someone with no grant sees that instead of a code', async ({ page, openApp }) => {
  await openApp(manager);

  await pressButton(page, '门禁通行 暂未授权');

  await expect(getVisibleText(page, '您还没有门禁权限')).toBeVisible();
  await expect(page.getByRole('img', { name: '通行码' })).toBeHidden();
});

test('an entry of a deactivated person filters the log by that person', async ({ page, server, openApp }) => {
  await openApp(holder);
  await pressButton(page, /^门禁通行/);
  await scanAtReader(getReaderUrl(server, door), await decodePassCode(page));
  await scanAtReader(getReaderUrl(server, door), 'unreadable');
  await server.admin.api.post(`/people/${holder.id}/deactivate`);
  await openApp(manager);
  await pressButton(page, /^通行记录/);

  await pressButton(page, new RegExp(holder.name));

  await expect(getVisibleText(page, '放行 1 次 · 拒绝 0 次')).toBeVisible();
});

test('acceptance 12: a code older than 2 minutes is denied and logged', async ({ page, server, openApp }) => {
  await openApp(holder);
  await pressButton(page, /^门禁通行/);
  const token = await decodePassCode(page);
  await server.advanceClock(121);

  expect(await scanAtReader(getReaderUrl(server, door), token)).toBe('denied');

  await openApp(manager);
  await pressButton(page, /^通行记录/);
  await expect(getVisibleText(page, holder.name)).toBeVisible();
  await expect(getVisibleText(page, `${door.name} · 通行码已过期`)).toBeVisible();
});

test('a phone with a wrong clock opens the door after an offline restart the next day', async ({
  page,
  server,
  openApp,
}) => {
  const clockErrorMs = -5 * HOUR_MS;
  await setPhoneTime(page, Date.now() + clockErrorMs);
  await openApp(holder);
  await waitForStoredQuery(page, 'getAccessPass');
  await disconnect(page);
  await server.advanceClock(DAY_MS / 1000);
  await setPhoneTime(page, Date.now() + DAY_MS + clockErrorMs);
  await restartOffline(page);

  await pressButton(page, /^门禁通行/);

  expect(await scanAtReader(getReaderUrl(server, door), await decodePassCode(page))).toBe('allowed');
});

test('the code on screen rotates without a connection', async ({ page, server, openApp }) => {
  await page.clock.install();
  await openApp(holder);
  await pressButton(page, /^门禁通行/);
  const firstToken = await decodePassCode(page);
  await disconnect(page);

  await server.advanceClock(HOUR_MS / 1000);
  await page.clock.fastForward(HOUR_MS);

  await expect.poll(() => decodePassCode(page)).not.toBe(firstToken);
  expect(await scanAtReader(getReaderUrl(server, door), await decodePassCode(page))).toBe('allowed');
});
