import { getWeekDates, shiftIsoDate, toIsoDate } from '@/utils/dates';

import { publishLunch, publishTodayLunch } from './support/dining';
import { expect, test } from './support/fixtures';
import { getDownloadName, getVisibleText, pickDateTime, pressButton } from './support/preview';
import type { Account } from './support/testServer';

let manager: Account;

test.beforeEach(async ({ server }) => {
  manager = await server.createAccount({ roles: ['affairsManager'] });
});

test('the manager publishes a menu for Sunday', async ({ page, openApp }) => {
  await openApp(manager);
  await pressButton(page, /^菜单发布/);
  await page.getByRole('tab').last().click();

  await pressButton(page, /^发布 .*晚餐/);
  await page.getByRole('textbox', { name: '菜品' }).fill('三鲜水饺\n凉拌木耳，紫菜汤');
  await pressButton(page, '发布');

  await expect(getVisibleText(page, '三鲜水饺、凉拌木耳、紫菜汤')).toBeVisible();
});

test('a dish name of 31 characters is reported in the form', async ({ page, openApp }) => {
  await openApp(manager);
  await pressButton(page, /^菜单发布/);
  await pressButton(page, /^发布 .*晚餐/);

  await page.getByRole('textbox', { name: '菜品' }).fill(`米饭\n${'菜'.repeat(31)}`);
  await pressButton(page, '发布');

  await expect(getVisibleText(page, '有一道菜的名称过长，请每行只填一道菜')).toBeVisible();
});

test('the form warns that the default cutoff of today’s meal has passed', async ({ page, openApp }) => {
  await openApp(manager);
  await pressButton(page, /^菜单发布/);

  await page
    .getByRole('button', { name: /^发布 / })
    .first()
    .click();

  await expect(getVisibleText(page, '截止时间已过')).toBeVisible();
});

test('the form of a past meal does not suggest a later cutoff', async ({ page, openApp }) => {
  await publishLunch(manager, { date: shiftIsoDate(Date.now(), -7) });
  await openApp(manager);
  await pressButton(page, /^菜单发布/);
  await pressButton(page, '上一周');

  await pressButton(page, /^编辑 .*午餐/);

  await expect(page.getByRole('button', { name: /^截止时间/ })).toBeVisible();
  await expect(getVisibleText(page, '截止时间已过')).toBeHidden();
});

test('removing a booked menu notifies the person who booked', async ({ page, server, openApp }) => {
  const lunch = await publishLunch(manager, { date: shiftIsoDate(Date.now(), 7) });
  const diner = await server.createAccount();
  await diner.api.put(`/menus/${lunch.id}/booking`, { state: 'booked' });
  await openApp(manager);
  await pressButton(page, /^菜单发布/);
  await pressButton(page, '下一周');
  await pressButton(page, /^编辑 .*午餐/);

  await pressButton(page, '撤下菜单 已订 1 人');
  await pressButton(page, '撤下');
  await getVisibleText(page, '菜单已撤下').waitFor();

  await openApp(diner);
  await pressButton(page, '消息，1 条未读');
  await pressButton(page, /^食堂停餐，订餐已取消 .*午餐/);
  await expect(getVisibleText(page, '菜单尚未发布')).toBeVisible();
});

test('the manager changes a cutoff', async ({ page, openApp }) => {
  const today = toIsoDate(Date.now());
  await publishLunch(manager, { date: today });
  await openApp(manager);
  await pressButton(page, /^菜单发布/);

  await pressButton(page, /^编辑 .*午餐/);
  await pickDateTime(page, /^截止时间/, `${today}T10:30`);
  await pressButton(page, '保存');

  await expect(getVisibleText(page, /今天 10:30 截止/).last()).toBeVisible();
});

test('the manager copies last week’s menus', async ({ page, openApp }) => {
  await publishLunch(manager, { date: toIsoDate(Date.now()) });
  await openApp(manager);
  await pressButton(page, '菜单发布 下周未发布');
  await pressButton(page, '下一周');

  await pressButton(page, '复制上周菜单');
  await pressButton(page, '复制并发布');

  await expect(getVisibleText(page, '已复制 1 份菜单')).toBeVisible();
  await expect(getVisibleText(page, '红烧排骨、清炒菜心')).toBeVisible();
});

test('a department’s headcount opens its names', async ({ page, server, openApp }) => {
  const lunch = await publishTodayLunch(manager);
  const diner = await server.createAccount({ name: '郑薇' });
  for (const account of [manager, diner]) {
    await account.api.put(`/menus/${lunch.id}/booking`, { state: 'booked' });
  }
  await openApp(manager);
  await pressButton(page, /^就餐统计/);

  await pressButton(page, `${diner.departmentName} 0 1 0`);

  await expect(getVisibleText(page, '郑薇')).toBeVisible();
  await expect(getVisibleText(page, manager.name)).toBeHidden();
});

test('the manager exports a week’s headcounts', async ({ page, openApp }) => {
  const weekDates = getWeekDates(Date.now());
  await openApp(manager);
  await pressButton(page, /^就餐统计/);

  const fileName = await getDownloadName(page, () => pressButton(page, '导出本周'));

  expect(fileName).toBe(`就餐统计 ${weekDates[0]}至${weekDates[6]}.xlsx`);
});
