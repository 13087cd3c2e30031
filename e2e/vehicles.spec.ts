import { setPhoneTime, setServerTime } from './support/clock';
import { pickPerson } from './support/directory';
import { expect, test as base } from './support/fixtures';
import { disconnect, reconnect, restartOffline, waitForStoredQuery } from './support/offline';
import {
  getDeviceCalls,
  getDownloadName,
  getVisibleText,
  pickDateTime,
  pressButton,
  selectTab,
} from './support/preview';
import {
  createVehicleScenario,
  fillRequestForm,
  getFutureLocalTime,
  getFuturePeriod,
  getStartedPeriod,
  openRequest,
  selectAssignment,
  submitReadings,
} from './support/vehicles';

const test = base.extend<{ scenario: Awaited<ReturnType<typeof createVehicleScenario>> }>({
  scenario: async ({ server }, provide) => provide(await createVehicleScenario(server)),
});

test.describe('manager', () => {
  test('acceptance 9: a vehicle approved for 09:00–11:00 cannot be approved for 10:00–12:00', async ({
    page,
    openApp,
    scenario,
  }) => {
    const { plate } = await scenario.createApprovedRequest(getFuturePeriod('09:00', '11:00'));
    const { driver: freeDriver } = await scenario.createAssignment();
    const request = await scenario.createRequest(getFuturePeriod('10:00', '12:00'));
    await openApp(scenario.manager);

    await openRequest(page, '用车审批', request);
    await page.getByRole('radio', { name: freeDriver.name }).click();

    await expect(page.getByRole('radio', { name: plate, disabled: true })).toContainText('09:00–11:00 已占用');
    await expect(page.getByRole('button', { name: '同意并派车' })).toBeDisabled();
  });

  test('an overlap that arises after the screen has loaded blocks the approval', async ({
    page,
    openApp,
    scenario,
  }) => {
    const assignment = await scenario.createAssignment();
    const competingRequest = await scenario.createRequest();
    const request = await scenario.createRequest();
    await openApp(scenario.manager);
    await openRequest(page, '用车审批', request);
    await selectAssignment(page, assignment);
    await page.route('**/approve', async (route) => {
      await scenario.manager.api.post(`/vehicle-requests/${competingRequest.id}/approve`, assignment.body);
      await route.continue();
    });

    await pressButton(page, '同意并派车');

    await expect(getVisibleText(page, '该车辆在此时段已有行程')).toBeVisible();
  });

  test('an offline approval needs a connection and keeps the selection', async ({ page, openApp, scenario }) => {
    const assignment = await scenario.createAssignment();
    const request = await scenario.createRequest();
    await openApp(scenario.manager);
    await openRequest(page, '用车审批', request);
    await selectAssignment(page, assignment);

    await disconnect(page);
    await pressButton(page, '同意并派车');

    await expect(getVisibleText(page, '需要联网')).toBeVisible();
    await expect(page.getByRole('radio', { name: assignment.plate })).toBeChecked();
  });

  test('a retired vehicle is listed as unavailable', async ({ page, openApp, scenario }) => {
    const { plate, body } = await scenario.createAssignment();
    await scenario.manager.api.patch(`/vehicles/${body.vehicleId}`, { active: false });
    const request = await scenario.createRequest();
    await openApp(scenario.manager);

    await openRequest(page, '用车审批', request);

    await expect(page.getByRole('radio', { name: plate, disabled: true })).toContainText('已停用');
  });

  test('a mistyped odometer reading is corrected', async ({ page, openApp, scenario }) => {
    const request = await scenario.createApprovedRequest(getStartedPeriod());
    const readings = { startOdometerKm: 48210, endOdometerKm: 482620 };
    await request.driver.api.post(`/vehicle-requests/${request.id}/complete`, readings);
    await openApp(scenario.manager);
    await pressButton(page, /^用车审批/);
    await selectTab(page, '已结束');
    await pressButton(page, new RegExp(request.destination));

    await pressButton(page, '更正里程');
    await page.getByLabel('收车里程（公里）').fill('48262');
    await pressButton(page, '保存');

    await expect(getVisibleText(page, /^52 公里$/)).toBeVisible();
  });

  test('a rejection stores its reason', async ({ page, openApp, scenario }) => {
    const request = await scenario.createRequest();
    await openApp(scenario.manager);
    await openRequest(page, '用车审批', request);

    await pressButton(page, '驳回');
    await page.getByLabel('驳回原因').fill('当天无车');
    await pressButton(page, '确认驳回');

    await expect.poll(() => scenario.fetchRequest(request)).toMatchObject({ state: 'rejected', reason: '当天无车' });
  });

  test('a vehicle is retired after its listed reservation is reassigned', async ({ page, openApp, scenario }) => {
    const request = await scenario.createApprovedRequest();
    const replacement = await scenario.createAssignment();
    const vehicleRow = page.getByRole('button', { name: request.plate });
    await openApp(scenario.manager);
    await pressButton(page, /^车队管理/);

    await vehicleRow.click();
    await pressButton(page, /^停用/);
    await pressButton(page, new RegExp(request.destination));
    await selectAssignment(page, replacement);
    await pressButton(page, '确认改派');
    await expect(vehicleRow).not.toContainText('已排');
    await vehicleRow.click();
    await pressButton(page, /^停用/);

    await expect(vehicleRow).toContainText('已停用');
  });

  test('a block of the calendar shows its driver', async ({ page, openApp, scenario }) => {
    await scenario.createApprovedRequest(getStartedPeriod());
    const request = await scenario.createApprovedRequest(getStartedPeriod());
    await openApp(scenario.manager);

    await pressButton(page, /^车辆日历/);
    await pressButton(page, new RegExp(`^${request.plate}`));

    await expect(page.getByRole('button', { name: `呼叫${request.driver.name}` })).toBeVisible();
  });

  test('the usage register exports as a workbook', async ({ page, openApp, scenario }) => {
    await scenario.createApprovedRequest(getStartedPeriod());
    await openApp(scenario.manager);
    await pressButton(page, /^用车台账/);

    const fileName = await getDownloadName(page, () => pressButton(page, '导出台账'));

    expect(fileName).toMatch(/^公务用车台账 \d{4}-\d{2}\.xlsx$/);
  });
});

test.describe('new installation', () => {
  test.use({ hasOwnServer: true });

  test('the manager adds a vehicle and a driver from the first request, then approves it', async ({
    page,
    openApp,
    server,
    scenario,
  }) => {
    const driver = await server.createPerson();
    const request = await scenario.createRequest();
    await openApp(scenario.manager);
    await openRequest(page, '用车审批 1 件待审批', request);

    await pressButton(page, '添加车辆');
    await expect(getVisibleText(page, '添加车辆和驾驶员后即可派车')).toBeVisible();
    await pressButton(page, '添加车辆');
    await page.getByLabel('车牌号').fill('溪A·0012');
    await page.getByLabel('乘客座位数').fill('6');
    await pressButton(page, '保存');
    await selectTab(page, '驾驶员');
    await pressButton(page, '添加驾驶员');
    await pickPerson(page, driver.name);
    await expect(getVisibleText(page, '在岗 1 人')).toBeVisible();
    await pressButton(page, '返回');
    await selectAssignment(page, { plate: '溪A·0012', driver });
    await pressButton(page, '同意并派车');

    await expect(getVisibleText(page, '没有待审批的申请')).toBeVisible();
  });
});

test.describe('requester', () => {
  test('an offline request is shown as waiting, and is sent on reconnection', async ({ page, openApp, scenario }) => {
    const card = page.getByRole('button', { name: /^柳湾乡/ });
    await openApp(scenario.requester);
    await pressButton(page, /^公务用车/);
    await disconnect(page);

    await fillRequestForm(page);
    await pressButton(page, '提交申请');
    await expect(card).toContainText('待同步');
    await reconnect(page);

    await expect(card).not.toContainText('待同步');
    await expect(card).toContainText(/待审批.*09:00–11:00.*4 人/);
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

    const listClosedRequests = async () =>
      (await scenario.requester.api.get('/vehicle-requests?tab=closed')).data.items;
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

    expect(await getDeviceCalls(page, 'openUrl')).toEqual([`tel:${request.driver.phone}`]);
  });
});

test.describe('as time passes', () => {
  test.use({ hasOwnServer: true });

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
});

test.describe('driver', () => {
  test('a listed request is opened and completed offline', async ({ page, openApp, scenario }) => {
    const request = await scenario.createApprovedRequest(getStartedPeriod());
    const card = page.getByRole('button', { name: request.destination });
    await openApp(request.driver);
    await pressButton(page, /^我的出车 1 趟待完成/);
    await card.waitFor();
    await disconnect(page);

    await card.click();
    await submitReadings(page, '48210', '48262');
    await expect(getVisibleText(page, '待同步')).toBeVisible();
    await reconnect(page);

    await expect.poll(() => scenario.fetchRequest(request)).toMatchObject({ state: 'completed', distanceKm: 52 });
  });

  test('an assignment that was never opened is readable after an offline restart', async ({
    page,
    openApp,
    scenario,
  }) => {
    const request = await scenario.createApprovedRequest();
    await openApp(request.driver);
    await waitForStoredQuery(page, 'getHome');
    await waitForStoredQuery(page, 'listVehicleRequests', 'driver', 'open');

    await restartOffline(page);
    await openRequest(page, '我的出车', request);

    await expect(page.getByRole('button', { name: `呼叫${scenario.requester.name}` })).toBeVisible();
  });

  test('an end reading below the start reading is reported in the form', async ({ page, openApp, scenario }) => {
    const request = await scenario.createApprovedRequest(getStartedPeriod());
    await openApp(request.driver);
    await openRequest(page, '我的出车', request);

    await submitReadings(page, '48210', '4826');

    await expect(getVisibleText(page, '不能小于出车里程')).toBeVisible();
  });
});
