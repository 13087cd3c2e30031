import { getWeekDates, getWeekStart, shiftIsoDate } from '@/utils/dates';
import { MEALS } from '@/utils/dining/menus';

import { setPhoneTime, setServerTime } from './support/clock';
import { getBookedButton, getLunchCount, publishLunch, publishTodayLunch } from './support/dining';
import { expect, test } from './support/fixtures';
import { disconnect, reconnect, restartOffline, waitForStoredQuery } from './support/offline';
import { getVisibleText, pressButton } from './support/preview';
import type { Account } from './support/testServer';

let manager: Account;

test.beforeEach(async ({ server }) => {
  manager = await server.createAccount({ roles: ['affairsManager'] });
});

test('acceptance 10: booking lunch past the cutoff is refused', async ({ page, server, openApp }) => {
  const lunch = await publishLunch(manager);
  await openApp(await server.createAccount());
  await pressButton(page, /^食堂订餐/);
  // The cutoff passes during the request. If it passed earlier, a refetch could lock the button before the press.
  await page.route('**/booking', async (route) => {
    await setServerTime(server, lunch.cutoffAt);
    await route.continue();
  });

  await pressButton(page, /^订餐：.*午餐/);

  await expect(getVisibleText(page, '已过截止时间，不能再订餐或取消')).toBeVisible();
  await expect(page.getByRole('group', { name: /午餐已截止，未订/ })).toBeVisible();
  expect(await getLunchCount(manager, lunch.date)).toBe(0);
});

test('Home shows only the date of a cutoff after tomorrow', async ({ page, openApp }) => {
  await publishLunch(manager, { date: shiftIsoDate(Date.now(), 3) });

  await openApp(manager);

  await expect(page.getByRole('button', { name: /^食堂订餐 [\d月日/]+截止$/ })).toBeVisible();
});

test('on a Sunday in Beijing, Monday’s lunch is two taps from Home', async ({ page, server, openApp }) => {
  const sunday = getWeekDates(shiftIsoDate(Date.now(), 7)).at(-1)!;
  const monday = shiftIsoDate(sunday, 1);
  for (const date of [sunday, monday]) {
    await Promise.all(MEALS.map((meal) => manager.api.post('/menus', { date, meal, items: ['米饭'] })));
  }
  // It is still Saturday in the time zones of both the phone and the server.
  const instant = `${sunday}T06:00:00+08:00`;
  await setServerTime(server, instant);
  await setPhoneTime(page, instant);
  await openApp(await server.createAccount());
  const lunchButton = page.getByRole('button', { name: /^订餐：.*午餐/ });

  await pressButton(page, '食堂订餐 16:00 截止');
  // A click would scroll to the button.
  await expect(lunchButton).toBeInViewport({ ratio: 1 });
  await lunchButton.click();

  await expect(getVisibleText(page, '今天 16:00 截止')).toBeVisible();
  await expect.poll(() => getLunchCount(manager, monday)).toBe(1);
});

test('a second tap cancels a booking', async ({ page, openApp }) => {
  const lunch = await publishLunch(manager);
  await manager.api.put(`/menus/${lunch.id}/booking`, { state: 'booked' });
  await openApp(manager);
  await pressButton(page, /^食堂订餐/);

  await getBookedButton(page).click();

  await expect(page.getByRole('button', { name: /^订餐：/ })).toBeVisible();
  await expect.poll(() => getLunchCount(manager, lunch.date)).toBe(0);
});

test('a booking of next week is counted apart from this week’s', async ({ page, openApp }) => {
  await publishLunch(manager, { date: getWeekStart(shiftIsoDate(Date.now(), 7)) });
  await openApp(manager);
  await pressButton(page, /^食堂订餐/);
  await page.getByRole('tab').last().click();

  await pressButton(page, /^订餐：.*午餐/);

  await expect(getVisibleText(page, '本周已订 0 餐，下周 1 餐')).toBeVisible();
});

test('Home counts a meal that is booked for today', async ({ page, openApp }) => {
  await publishTodayLunch(manager);
  await openApp(manager);
  await pressButton(page, '0 今日订餐');

  await pressButton(page, /^订餐：.*午餐/);
  await pressButton(page, '返回');

  await expect(page.getByRole('button', { name: '1 今日订餐' })).toBeVisible();
  await expect(getVisibleText(page, '午餐 1 人')).toBeVisible();
});

test('menus open after a restart without a connection, a week later', async ({ page, openApp }) => {
  const lunch = await publishLunch(manager, { date: shiftIsoDate(Date.now(), 7) });
  await openApp(manager);
  await waitForStoredQuery(page, 'listMenus');
  await disconnect(page);
  await setPhoneTime(page, `${lunch.date}T08:00:00+08:00`);
  await restartOffline(page);

  await pressButton(page, /^食堂订餐/);

  await expect(getVisibleText(page, '红烧排骨、清炒菜心')).toBeVisible();
  await expect(getVisibleText(page, '今天 09:00 截止')).toBeVisible();
});

test('a booking made offline shows as waiting and is sent on reconnect', async ({ page, openApp }) => {
  const lunch = await publishLunch(manager);
  await openApp(manager);
  await pressButton(page, /^食堂订餐/);
  await expect(getVisibleText(page, '红烧排骨、清炒菜心')).toBeVisible();
  await disconnect(page);

  await pressButton(page, /^订餐：.*午餐/);
  await expect(getBookedButton(page)).toBeVisible();
  await expect(getVisibleText(page, '待同步')).toBeVisible();
  await reconnect(page);

  await expect(getVisibleText(page, '待同步')).toBeHidden();
  expect(await getLunchCount(manager, lunch.date)).toBe(1);
});
