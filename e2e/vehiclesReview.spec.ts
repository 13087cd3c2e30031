import { expect } from './support/fixtures';
import { disconnect } from './support/offline';
import { getVisibleText, pressButton } from './support/preview';
import { getFuturePeriod, openRequest, selectAssignment, test } from './support/vehicles';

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

test('an overlap that arises after the screen has loaded blocks the approval', async ({ page, openApp, scenario }) => {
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

test('a rejection stores its reason', async ({ page, openApp, scenario }) => {
  const request = await scenario.createRequest();
  await openApp(scenario.manager);
  await openRequest(page, '用车审批', request);

  await pressButton(page, '驳回');
  await page.getByLabel('驳回原因').fill('当天无车');
  await pressButton(page, '确认驳回');

  await expect.poll(() => scenario.fetchRequest(request)).toMatchObject({ state: 'rejected', reason: '当天无车' });
});
