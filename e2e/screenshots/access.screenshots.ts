import { test } from './fixtures';
import { getVisibleText, pressButton } from '../support/preview';

test('pass', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, /^门禁通行/);
  await captureScreen('access-pass');
  await captureQueryStates('access-pass');
});

test('doors and grants', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, /^门禁授权/);
  await captureScreen('access-doors');
  await captureQueryStates('access-doors');
  await pressButton(page, /^档案室/);
  await captureScreen('access-door');
  await captureQueryStates('access-door');
  await pressButton(page, '添加授权');
  await captureScreen('access-grant-picker');
});

test('entry log', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, /^通行记录/);
  await captureScreen('access-log');
  await captureQueryStates('access-log');
  await pressButton(page, '全部日期');
  await captureScreen('access-log-dates');
});

test.describe('in a new installation', () => {
  test.use({ hasOwnServer: true });

  test('door access', async ({ page, server, openApp, captureScreen }) => {
    await openApp(await server.createAccount({ roles: ['affairsManager'] }));
    await pressButton(page, /^门禁通行/);
    await captureScreen('access-pass-no-grant');
    await pressButton(page, '返回');
    await pressButton(page, /^通行记录/);
    await captureScreen('access-log-empty');
    await pressButton(page, '返回');
    await pressButton(page, /^门禁授权/);
    await captureScreen('access-doors-empty');
    await pressButton(page, '添加门禁');
    await page.getByRole('textbox', { name: '门禁名称' }).fill('机关大院东门');
    await captureScreen('access-door-form');
    await pressButton(page, '保存');
    await getVisibleText(page, '复制地址').waitFor();
    await captureScreen('access-reader-key');
    await pressButton(page, '我已保存');
    await captureScreen('access-door-empty');
  });
});
