import { test } from './fixtures';
import { getCodeInput, requestCode } from '../support/auth';
import { disconnect } from '../support/offline';
import { getVisibleText, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('number entry', async ({ page, openDemo, captureScreen }) => {
  await openDemo();
  await getVisibleText(page, matchStart('auth.supportPhone')).waitFor();
  await captureScreen('auth-phone');
  await requestCode(page, '19900000099');
  await getVisibleText(page, t('errors.not_registered')).waitFor();
  await captureScreen('auth-not-registered');
  await disconnect(page);
  await requestCode(page, '19900000003');
  await getVisibleText(page, t('auth.connectionNeeded')).waitFor();
  await captureScreen('states/auth-offline');
});

test('code entry', async ({ page, openDemo, captureScreen }) => {
  await openDemo();
  await requestCode(page, '19900000003');
  await getCodeInput(page).fill('4827');
  await captureScreen('auth-code');
  await getCodeInput(page).fill('482700');
  await getVisibleText(page, matchStart('errors.invalid_code')).waitFor();
  await captureScreen('auth-code-wrong');
  await pressButton(page, t('auth.helpTitle'));
  await captureScreen('auth-code-help');
});

test('code limit', async ({ page, openDemo, captureScreen }) => {
  await openDemo();
  const failure = { code: 'code_limit_reached', details: { retryAfterSeconds: 3000 } };
  await page.route('**/auth/request-code', (route) => route.fulfill({ status: 429, json: failure }));
  await requestCode(page, '19900000003');
  await page.getByRole('alert').waitFor();
  await captureScreen('auth-code-limit');
});
