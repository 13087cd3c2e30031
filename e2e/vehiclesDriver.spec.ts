import { expect } from './support/fixtures';
import { disconnect, reconnect, restartOffline, waitForStoredQuery } from './support/offline';
import { getVisibleText, pressButton } from './support/preview';
import { getStartedPeriod, openRequest, submitReadings, test } from './support/vehicles';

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
