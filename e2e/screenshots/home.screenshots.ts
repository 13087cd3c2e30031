import { test } from './fixtures';
import { getVisibleText, openTab, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('sign-in', async ({ page, openDemo, captureScreen }) => {
  await openDemo();
  await page.getByLabel(t('auth.phoneLabel')).fill('19900000099');
  await pressButton(page, t('auth.requestCode'));
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-not-registered');
  await page.getByLabel(t('auth.phoneLabel')).fill('19900000003');
  await pressButton(page, t('auth.requestCode'));
  await page.getByRole('textbox', { name: t('auth.codeLabel') }).fill('4827');
  await captureScreen('auth-code');
  await page.getByRole('textbox', { name: t('auth.codeLabel') }).fill('482700');
  await getVisibleText(page, '还可以再试').waitFor();
  await captureScreen('auth-code-wrong');
  await pressButton(page, t('auth.helpTitle'));
  await captureScreen('auth-code-help');
});

test('sign-in after the code limit', async ({ page, openDemo, captureScreen }) => {
  await openDemo();
  const failure = { code: 'code_limit_reached', details: { retryAfterSeconds: 3000 } };
  await page.route('**/auth/request-code', (route) => route.fulfill({ status: 429, json: failure }));
  await page.getByLabel(t('auth.phoneLabel')).fill('19900000003');
  await pressButton(page, t('auth.requestCode'));
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-code-limit');
});

for (const role of ['leader', 'officeAdmin', 'affairsManager', 'driver'] as const) {
  test(`Home of ${role}`, async ({ page, openDemo, captureScreen }) => {
    await openDemo(role);
    await getVisibleText(page, t('home.shortcuts')).hover();
    await captureScreen(`home-${role}`);
    await page.mouse.wheel(0, 2000);
    await captureScreen(`home-${role}-end`);
  });
}

test.describe('in a new installation', () => {
  test.use({ hasOwnServer: true });

  test('first run', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await getVisibleText(page, t('home.setup.departments.title')).waitFor();
    await captureScreen('home-first-run');
  });
});

test('profile', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.profile'));
  await captureScreen('profile');
  await pressButton(page, matchStart('profile.appearance'));
  await captureScreen('profile-appearance');
  await pressButton(page, '关闭');
  await pressButton(page, matchStart('profile.about'));
  await captureScreen('profile-about');
});

test('Home without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('staff');
  await getVisibleText(page, t('home.shortcuts')).waitFor();
  await captureQueryStates('home');
});
