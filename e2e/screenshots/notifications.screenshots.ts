import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { createRouting } from '../support/documents';
import { pressButton } from '../support/preview';
import { matchStart } from '../support/translations';

test('notifications', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('leader');
  await pressButton(page, matchStart('notifications.buttonLabel'));
  await captureScreen('notifications-list');
  await captureQueryStates('notifications-list');
});

test.describe('on a new installation', () => {
  test.use({ hasDemoData: false });

  test('no notifications', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await pressButton(page, matchStart('notifications.buttonLabel'));
    await captureScreen('notifications-empty');
  });

  test('a notification with the longest title', async ({ page, server, openApp, captureScreen }) => {
    const title = ''.padEnd(maxLengths.DocumentCreate.title, '关于进一步做好岁末年初安全生产工作的通知');
    const account = await server.createAccount();
    await createRouting(server.admin, [account], { title, urgency: 'urgent' });
    await openApp(account);
    await pressButton(page, matchStart('notifications.buttonLabel'));
    await captureScreen('notifications-longest');
  });
});
