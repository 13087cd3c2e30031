import type { Page } from '@playwright/test';

import { pickPerson } from './support/directory';
import { expect } from './support/fixtures';
import { getVisibleText, pressButton } from './support/preview';
import { openRequest, selectAssignment, test } from './support/vehicles';

async function addVehicle(page: Page, plate: string) {
  await pressButton(page, '添加车辆');
  await page.getByLabel('车牌号').fill(plate);
  await page.getByLabel('乘客座位数').fill('4');
  await pressButton(page, '保存');
}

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

test('a duplicate plate is reported in its field', async ({ page, openApp, scenario }) => {
  const { plate } = await scenario.createAssignment();
  await openApp(scenario.manager);
  await pressButton(page, /^车队管理/);

  await addVehicle(page, plate);

  await expect(getVisibleText(page, '该车牌号已在车辆列表中')).toBeVisible();
  await expect(page.getByLabel('车牌号')).toBeFocused();
});

test('fewer seats than a reservation needs are reported in their field', async ({ page, openApp, scenario }) => {
  const { plate } = await scenario.createApprovedRequest({ passengers: 5 });
  await openApp(scenario.manager);
  await pressButton(page, /^车队管理/);
  await page.getByRole('button', { name: plate }).click();
  await pressButton(page, '编辑');

  await page.getByLabel('乘客座位数').fill('4');
  await pressButton(page, '保存');

  await expect(getVisibleText(page, '派给该车的行程需 5 座')).toBeVisible();
  await expect(page.getByLabel('乘客座位数')).toBeFocused();
});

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

  await addVehicle(page, '溪A·0012');
  await pressButton(page, '添加驾驶员');
  await pickPerson(page, driver.name);
  await selectAssignment(page, { plate: '溪A·0012', driver });
  await pressButton(page, '同意并派车');

  await expect(getVisibleText(page, '没有待审批的申请')).toBeVisible();
});

test('the manager adds the first vehicle without leaving the calendar', async ({ page, openApp, scenario }) => {
  await openApp(scenario.manager);
  await pressButton(page, /^车辆日历/);

  await addVehicle(page, '溪A·0012');

  await expect(getVisibleText(page, '溪A·0012')).toBeVisible();
  await expect(page.getByRole('heading', { name: '车辆日历' })).toBeVisible();
});
