import { createRouting } from './support/documents';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton, selectTab } from './support/preview';

test.beforeEach(async ({ server, openApp }) => {
  const [sender, signer] = await Promise.all([server.createAccount(), server.createAccount()]);
  await createRouting(sender, [signer], { title: '资金请示', referenceNumber: '溪财〔2027〕6号' });
  await createRouting(sender, [signer], { title: '设备请示' });
  await openApp(signer);
});

test('search finds a document by its reference number', async ({ page }) => {
  await openTab(page, '公文');

  await page.getByRole('searchbox').fill('溪财');

  await expect(page.getByRole('button', { name: '请示' })).toHaveText([/资金请示/]);
});

test('the count on Home opens its documents without an earlier search', async ({ page }) => {
  await pressButton(page, /待我签批/);
  await page.getByRole('searchbox').fill('防汛');
  await getVisibleText(page, '没有找到相关公文').waitFor();
  await openTab(page, '首页');

  await pressButton(page, /待我签批/);

  await expect(page.getByRole('button', { name: '请示' })).toHaveText([/资金请示/, /设备请示/]);
});

test('the tab bar returns to the selected inbox tab', async ({ page }) => {
  await pressButton(page, /待我签批/);
  await selectTab(page, '已办');
  await openTab(page, '首页');

  await openTab(page, '公文');

  await expect(getVisibleText(page, '还没有已办的公文')).toBeVisible();
});
