import { test } from './fixtures';
import { disconnect, reconnect } from '../support/offline';
import { getVisibleText, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('weekly menu', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, matchStart('dining.title'));
  await captureQueryStates('dining-menu');
  await getVisibleText(page, '本周已订').waitFor();
  await captureScreen('dining-menu');
  await disconnect(page);
  await page
    .getByRole('button', { name: /^订餐：.*午餐/ })
    .first()
    .click();
  await getVisibleText(page, t('common.waitingToSync')).waitFor();
  await captureScreen('dining-menu-offline');
  await reconnect(page);
  await pressButton(page, t('dates.next.week'));
  await pressButton(page, t('dates.next.week'));
  await captureScreen('dining-menu-empty');
});

test('menu editor', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('dining.editor.title'));
  await captureScreen('dining-editor');
  await captureQueryStates('dining-editor');
  await pressButton(page, /^编辑 .*午餐/);
  await captureScreen('dining-editor-form');
  await pressButton(page, '关闭');
  await pressButton(page, t('dates.next.week'));
  await page.getByRole('tab').last().click();
  await captureScreen('dining-editor-unpublished');
  await pressButton(page, t('dining.editor.copy'));
  await captureScreen('dining-editor-copy');
});

test('headcounts', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('dining.counts.title'));
  await captureScreen('dining-counts');
  await captureQueryStates('dining-counts');
  await pressButton(page, t('dining.counts.showDiners'));
  await captureScreen('dining-diners');
  await captureQueryStates('dining-diners');
  await pressButton(page, '返回');
  await pressButton(page, t('dates.next.week'));
  await captureScreen('dining-counts-empty');
});
