import { expect, test } from './support/fixtures';
import { restartOffline, waitForStoredQuery } from './support/offline';
import { getVisibleText } from './support/preview';

test('Home opens after a restart without a connection', async ({ page, server, openApp }) => {
  const account = await server.createAccount();
  await openApp(account);
  await waitForStoredQuery(page, 'getHome');

  await restartOffline(page);

  await expect(getVisibleText(page, account.name)).toBeVisible();
  await expect(getVisibleText(page, '离线')).toBeVisible();
});
