import { expect } from './support/fixtures';
import { pressButton } from './support/preview';
import { getStartedPeriod, test } from './support/vehicles';

test('a block of the calendar shows its driver', async ({ page, openApp, scenario }) => {
  await scenario.createApprovedRequest(getStartedPeriod());
  const request = await scenario.createApprovedRequest(getStartedPeriod());
  await openApp(scenario.manager);

  await pressButton(page, /^车辆日历/);
  await pressButton(page, new RegExp(`^${request.plate}`));

  await expect(page.getByRole('button', { name: `呼叫${request.driver.name}` })).toBeVisible();
});
