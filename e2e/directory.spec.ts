import { openPersonDetail, searchPeople } from './support/directory';
import { expect, test } from './support/fixtures';
import { disconnect, restartOffline, waitForStoredQuery } from './support/offline';
import { getDeviceCalls, getVisibleText, openTab, pressButton } from './support/preview';

const LAST_SYNCED_PATTERN = /上次同步：[今昨]天 \d\d:\d\d/;

test('acceptance 11: an offline search shows results and the last synced time', async ({ page, server, openApp }) => {
  await server.createPerson({ name: '曾晓岚' });
  await openApp(await server.createAccount());
  await openTab(page, '通讯录');
  await getVisibleText(page, LAST_SYNCED_PATTERN).waitFor();
  await disconnect(page);

  await searchPeople(page, 'zengxl');

  await expect(getVisibleText(page, '找到 1 人')).toBeVisible();
  await expect(page.getByRole('button', { name: '呼叫曾晓岚' })).toBeVisible();
  await expect(getVisibleText(page, LAST_SYNCED_PATTERN)).toBeVisible();
});

test('acceptance 11: the search also works after a restart while offline', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp(await server.createAccount());
  await waitForStoredQuery(page, 'getDirectory');
  await restartOffline(page);
  await openTab(page, '通讯录');

  await searchPeople(page, person.phone);

  await expect(page.getByRole('button', { name: `呼叫${person.name}` })).toBeVisible();
  await expect(getVisibleText(page, LAST_SYNCED_PATTERN)).toBeVisible();
  await expect(getVisibleText(page, '当前离线，正在使用本机保存的通讯录')).toBeVisible();
});

test('an unchanged directory is revalidated with a 304 and stays on screen', async ({ page, server, openApp }) => {
  const account = await server.createAccount();
  await openApp(account);
  await waitForStoredQuery(page, 'getDirectory');

  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.url().endsWith('/directory') && candidate.request().method() === 'GET',
    ),
    openTab(page, '通讯录'),
  ]);
  await searchPeople(page, account.phone);

  expect(response.status()).toBe(304);
  await expect(page.getByRole('button', { name: `呼叫${account.name}` })).toBeVisible();
});

test('person detail opens the dialer and the SMS app', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp(await server.createAccount());
  await openPersonDetail(page, person.name);

  await pressButton(page, '电话');
  await pressButton(page, '短信');

  await expect.poll(() => getDeviceCalls(page, 'openUrl')).toEqual([`tel:${person.phone}`, `sms:${person.phone}`]);
});

test('person detail copies the number without its grouping', async ({ page, context, server, openApp }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const person = await server.createPerson();
  await openApp(await server.createAccount());
  await openPersonDetail(page, person.name);

  await pressButton(page, '复制');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(person.phone);
});

test('a call without permission shows the number for copying', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp(await server.createAccount());
  await page.evaluate(() => {
    window.services.openUrl = () => Promise.reject(new Error('call permission is denied'));
  });
  await openPersonDetail(page, person.name);

  await pressButton(page, '电话');

  await expect(page.getByRole('alertdialog')).toContainText(person.phone);
  await expect(page.getByRole('button', { name: '复制号码' })).toBeVisible();
});

test('a new arrival finds a colleague by duties and calls the landline', async ({ page, server, openApp }) => {
  const person = await server.createPerson({ duties: '工资、公积金', officePhone: '0000-5550166' });
  await openApp(await server.createAccount());

  await openPersonDetail(page, person.name, '公积金');
  await pressButton(page, /^办公电话/);

  await expect.poll(() => getDeviceCalls(page, 'openUrl')).toEqual(['tel:0000-5550166']);
});

test("a new arrival reads each colleague's duties in the department's member list", async ({
  page,
  server,
  openApp,
}) => {
  const department = await server.createDepartment();
  await server.createPerson({ departmentId: department.id, title: '科长', duties: '考勤、请销假' });
  const newArrival = await server.createAccount({ departmentId: department.id });
  await openApp(newArrival);
  await openPersonDetail(page, newArrival.name);

  await pressButton(page, /^部门/);

  await expect(getVisibleText(page, '科长 · 考勤、请销假')).toBeVisible();
});

test('"Something wrong?" dials the support phone', async ({ page, server, openApp }) => {
  await server.admin.api.patch('/agency/settings', { supportPhone: '0000-5550100' });
  const account = await server.createAccount();
  await openApp(account);
  await openPersonDetail(page, account.name);

  await pressButton(page, /^信息有误/);
  await pressButton(page, '呼叫服务电话');

  await expect.poll(() => getDeviceCalls(page, 'openUrl')).toEqual(['tel:0000-5550100']);
});
