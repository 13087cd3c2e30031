import { expect } from './support/fixtures';
import { getDownloadName, getVisibleText, pressButton, selectTab } from './support/preview';
import { getStartedPeriod, test } from './support/vehicles';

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

test('the usage register exports as a workbook', async ({ page, openApp, scenario }) => {
  await scenario.createApprovedRequest(getStartedPeriod());
  await openApp(scenario.manager);
  await pressButton(page, /^用车台账/);

  const fileName = await getDownloadName(page, () => pressButton(page, '导出台账'));

  expect(fileName).toMatch(/^公务用车台账 \d{4}-\d{2}\.xlsx$/);
});
