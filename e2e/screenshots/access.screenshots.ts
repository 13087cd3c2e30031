import { test } from './fixtures';
import { getVisibleText, pressButton, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('pass', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, matchStart('access.pass.title'));
  await captureScreen('access-pass');
  await captureQueryStates('access-pass');
});

test('doors and grants', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('access.doors.title'));
  await captureScreen('access-doors');
  await captureQueryStates('access-doors');
  await pressButton(page, /^档案室/);
  await captureScreen('access-door');
  await captureQueryStates('access-door');
  await pressButton(page, matchStart('access.readerKey.rotate'));
  await captureScreen('access-reader-key-rotation');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, matchStart('access.revoke.personLabel'));
  await captureScreen('access-revocation');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, matchStart('access.doors.name'));
  await page.getByRole('textbox', { name: t('access.doors.name') }).fill('机关食堂');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, matchStart('errors.duplicate_door_name')).waitFor();
  await captureScreen('access-door-form-duplicate');
  await page.getByRole('textbox', { name: t('access.doors.name') }).fill('档案室');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('access.grant.action'));
  await captureScreen('access-grant-picker');
});

test('entry log', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('access.log.title'));
  await captureScreen('access-log');
  await captureQueryStates('access-log');
  await pressButton(page, t('common.filters.allDates'));
  await captureScreen('access-log-dates');
  await page.getByRole('radio', { name: t('access.log.lastMonth') }).click();
  await selectTab(page, t('access.results.denied'));
  await captureScreen('access-log-no-match');
  await pressButton(page, t('access.log.allDoors'));
  await captureScreen('access-log-doors');
});

test.describe('in a new installation', () => {
  test.use({ hasDemoData: false });

  test('door access', async ({ page, server, openApp, captureScreen }) => {
    await openApp(await server.createAccount({ roles: ['affairsManager'] }));
    await pressButton(page, matchStart('access.pass.title'));
    await captureScreen('access-pass-no-grant');
    await pressButton(page, t('common.back'));
    await pressButton(page, matchStart('access.log.title'));
    await captureScreen('access-log-empty');
    await pressButton(page, t('common.back'));
    await pressButton(page, matchStart('access.doors.title'));
    await captureScreen('access-doors-empty');
    await pressButton(page, t('access.doors.add'));
    await page.getByRole('textbox', { name: t('access.doors.name') }).fill('机关大院东门');
    await captureScreen('access-door-form');
    await pressButton(page, t('common.save'));
    await getVisibleText(page, t('access.readerKey.address.copy')).waitFor();
    await captureScreen('access-reader-key');
    await pressButton(page, t('access.readerKey.done'));
    await captureScreen('access-door-empty');
  });
});
