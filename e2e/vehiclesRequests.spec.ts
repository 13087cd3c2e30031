import { setPhoneTime, setServerTime } from './support/clock';
import { expect } from './support/fixtures';
import { disconnect, reconnect } from './support/offline';
import { getDeviceCalls, getVisibleText, pickDateTime, pressButton, selectTab } from './support/preview';
import { fillRequestForm, getFutureLocalTime, getFuturePeriod, openRequest, test } from './support/vehicles';

test('a submitted request is confirmed and listed', async ({ page, openApp, scenario }) => {
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await fillRequestForm(page);

  await pressButton(page, '提交申请');

  await expect(getVisibleText(page, '申请已提交')).toBeVisible();
  await expect(page.getByRole('button', { name: /^柳湾乡/ })).toContainText(/待审批.*09:00–11:00.*4 人/);
});

test('an offline request is shown as waiting, and is sent on reconnection', async ({ page, openApp, scenario }) => {
  const card = page.getByRole('button', { name: /^柳湾乡/ });
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await disconnect(page);

  await fillRequestForm(page);
  await pressButton(page, '提交申请');
  await expect(card).toContainText('待同步');
  await expect(card).not.toContainText('待审批');
  await reconnect(page);

  await expect(card).not.toContainText('待同步');
  await expect(card).toContainText('待审批');
});

test('an unsent request can be cancelled', async ({ page, openApp, scenario }) => {
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await disconnect(page);
  await fillRequestForm(page);
  await pressButton(page, '提交申请');

  await pressButton(page, /^柳湾乡/);
  await pressButton(page, '取消用车');
  await expect(getVisibleText(page, '取消这次用车？')).toBeVisible();
  await pressButton(page, '取消用车');
  await expect(getVisibleText(page, '已取消')).toBeVisible();
  await reconnect(page);

  const listClosedRequests = async () => (await scenario.requester.api.get('/vehicle-requests?tab=closed')).data.items;
  await expect.poll(listClosedRequests).toMatchObject([{ destination: '柳湾乡', state: 'cancelled' }]);
});

test('an end before the start is reported in the form', async ({ page, openApp, scenario }) => {
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await fillRequestForm(page);

  await pickDateTime(page, /^返回时间/, getFutureLocalTime('08:00'));
  await pressButton(page, '提交申请');

  await expect(getVisibleText(page, '须晚于出发时间')).toBeVisible();
});

test('an earlier start clears the error of the end', async ({ page, openApp, scenario }) => {
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await fillRequestForm(page);
  await pickDateTime(page, /^返回时间/, getFutureLocalTime('08:00'));
  await pressButton(page, '提交申请');
  await getVisibleText(page, '须晚于出发时间').waitFor();

  await pickDateTime(page, /^出发时间/, getFutureLocalTime('06:00'));

  await expect(page.getByRole('button', { name: /^返回时间/ })).not.toContainText('须晚于出发时间');
});

test('missing times are reported while their rows are scrolled out of view', async ({ page, openApp, scenario }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await pressButton(page, '申请用车');
  await page.getByLabel('目的地').fill('柳湾乡');
  await page.getByLabel('用车事由').fill('重点项目现场调研');

  await pressButton(page, '提交申请');

  await expect(getVisibleText(page, '请选择出发时间')).toBeInViewport();
});

test('a repeated request keeps its text and requires new times', async ({ page, openApp, scenario }) => {
  const request = await scenario.createRequest();
  await scenario.requester.api.post(`/vehicle-requests/${request.id}/cancel`);
  await openApp(scenario.requester);
  await pressButton(page, /^公务用车/);
  await selectTab(page, '已结束');
  await pressButton(page, new RegExp(request.destination));

  await pressButton(page, '再次申请');
  await pressButton(page, '提交申请');

  await expect(page.getByRole('button', { name: /^出发时间/ })).toContainText('此项不能为空');
  await expect(page.getByLabel('目的地')).toHaveValue(request.destination);
});

test('the call button dials the driver', async ({ page, openApp, scenario }) => {
  const request = await scenario.createApprovedRequest();
  await openApp(scenario.requester);
  await openRequest(page, '公务用车', request);

  await pressButton(page, `呼叫${request.driver.name}`);

  await expect.poll(() => getDeviceCalls(page, 'openUrl')).toEqual([`tel:${request.driver.phone}`]);
});

test('a request that ended without review is closed, and can be repeated', async ({
  page,
  server,
  openApp,
  scenario,
}) => {
  const period = getFuturePeriod('09:00', '11:00');
  await scenario.createRequest(period);
  await setServerTime(server, period.endAt);
  await setPhoneTime(page, period.endAt);
  await openApp(scenario.requester);

  await pressButton(page, /^公务用车/);
  await selectTab(page, '已结束');
  await pressButton(page, /已过期/);

  await expect(page.getByRole('button', { name: '再次申请' })).toBeVisible();
});
