import { test } from './fixtures';
import { disconnect, reconnect } from '../support/offline';
import { getVisibleText, pressButton } from '../support/preview';

test('weekly menu', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, /^食堂订餐/);
  await captureQueryStates('dining-menu');
  await getVisibleText(page, '本周已订').waitFor();
  await captureScreen('dining-menu');
  await disconnect(page);
  await page
    .getByRole('button', { name: /^订餐：.*午餐/ })
    .first()
    .click();
  await getVisibleText(page, '待同步').waitFor();
  await captureScreen('dining-menu-offline');
  await reconnect(page);
  await pressButton(page, '下一周');
  await pressButton(page, '下一周');
  await captureScreen('dining-menu-empty');
});

test('menu editor', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, /^菜单发布/);
  await captureScreen('dining-editor');
  await captureQueryStates('dining-editor');
  await pressButton(page, /^编辑 .*午餐/);
  await captureScreen('dining-editor-form');
  await pressButton(page, '关闭');
  await pressButton(page, '下一周');
  await page.getByRole('tab').last().click();
  await captureScreen('dining-editor-unpublished');
  await pressButton(page, '复制上周菜单');
  await captureScreen('dining-editor-copy');
});

test('headcounts', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, /^就餐统计/);
  await captureScreen('dining-counts');
  await captureQueryStates('dining-counts');
  await pressButton(page, '查看订餐名单');
  await captureScreen('dining-diners');
  await captureQueryStates('dining-diners');
  await pressButton(page, '返回');
  await pressButton(page, '下一周');
  await captureScreen('dining-counts-empty');
});
