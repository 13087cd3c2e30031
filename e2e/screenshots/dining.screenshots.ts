import { shiftIsoDate } from '@/utils/dates';

import { test } from './fixtures';
import { publishLunch } from '../support/dining';
import { disconnect, reconnect } from '../support/offline';
import { getVisibleText, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('weekly menu', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, matchStart('dining.title'));
  await captureQueryStates('dining-menu');
  await getVisibleText(page, t('dining.cancelHint')).waitFor();
  await captureScreen('dining-menu');
  await disconnect(page);
  await page
    .getByRole('button', { name: matchStart('dining.bookLabel', { meal: t('dining.meals.lunch') }) })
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
  const manager = await openDemo('affairsManager');
  await publishLunch(manager!, { date: shiftIsoDate(Date.now(), 7) });
  await pressButton(page, matchStart('dining.editor.title'));
  await captureScreen('dining-editor');
  await captureQueryStates('dining-editor');
  await pressButton(page, t('dates.previous.week'));
  await pressButton(page, matchStart('common.edit'));
  await captureScreen('dining-editor-served');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('dates.next.week'));
  await pressButton(page, t('dates.next.week'));
  await pressButton(page, matchStart('common.edit'));
  await captureScreen('dining-editor-form');
  await pressButton(page, matchStart('dining.editor.delete'));
  await captureScreen('dining-editor-deletion');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('dates.next.week'));
  await captureScreen('dining-editor-unpublished');
  await pressButton(page, t('dining.editor.copy'));
  await captureScreen('dining-editor-copy');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, matchStart('dining.editor.publish'));
  await page
    .getByLabel(t('dining.editor.dishes'))
    .fill('红烧排骨 清炒菜心 番茄蛋汤 土豆炖牛腩 蒜蓉西兰花 宫保鸡丁 手撕包菜');
  await pressButton(page, t('dining.editor.publish'));
  await captureScreen('dining-editor-form-invalid');
});

test('headcounts', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('dining.counts.title'));
  await captureScreen('dining-counts');
  await captureQueryStates('dining-counts');
  await pressButton(page, t('dining.counts.showDiners'));
  await captureScreen('dining-diners');
  await captureQueryStates('dining-diners');
  await page.getByPlaceholder(t('dining.diners.search')).fill('欧阳修');
  await captureScreen('dining-diners-no-match');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('dates.next.week'));
  await captureScreen('dining-counts-empty');
});
