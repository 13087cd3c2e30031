import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { getFutureInstant } from '../support/clock';
import { addRecipients, attachFile, openRoutingForm, PDF_FILE } from '../support/documents';
import { sendMeeting } from '../support/meetings';
import { disconnect, openActionQueue, reconnect, waitForStoredQuery } from '../support/offline';
import { getVisibleText, openTab, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('download of pending documents', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.documents'));
  await pressButton(page, t('offline.download.label'));
  await getVisibleText(page, matchStart('offline.download.completed')).waitFor();
  await captureScreen('offline-downloaded');
});

test('queued actions', async ({ page, server, openDemo, captureScreen }) => {
  const account = (await openDemo('driver'))!;
  // It starts before any meeting of the demo agency, so that Home shows it.
  const fields = { title: '春运期间行车安全教育会', startAt: getFutureInstant(0.2) };
  const meeting = await sendMeeting(server, [account], fields);
  await page.reload();
  await getVisibleText(page, meeting.title).waitFor();
  await waitForStoredQuery(page, 'listMenus');
  await openActionQueue(page);
  await captureScreen('offline-queue-empty');
  await pressButton(page, t('common.back'));

  await disconnect(page);
  await openTab(page, t('tabs.home'));
  await pressButton(page, t('meetings.response.attendButton.unconfirmed'));
  await page.getByRole('status').waitFor();
  await captureScreen('offline-home');
  await pressButton(page, matchStart('dining.title'));
  await pressButton(page, matchStart('dining.bookLabel'));
  await pressButton(page, t('common.back'));
  await openTab(page, t('tabs.profile'));
  await captureScreen('offline-profile');
  await pressButton(page, t('profile.signOut'));
  await captureScreen('offline-sign-out');
  await pressButton(page, t('common.cancel'));
  await openActionQueue(page);
  await captureScreen('offline-queue');
  await pressButton(page, t('common.delete'));
  await captureScreen('offline-queue-delete');
  await pressButton(page, t('common.cancel'));

  await server.admin.api.post(`/meetings/${meeting.id}/amend`, { startAt: getFutureInstant(2) });
  await reconnect(page);
  await getVisibleText(page, t('offline.queue.rejected')).waitFor();
  await captureScreen('offline-rejection-toast');
  await captureScreen('offline-queue-rejected');
  await pressButton(page, t('common.back'));
  await captureScreen('offline-profile-rejected');
});

test.describe('with the longest texts', () => {
  test.use({ hasDemoData: false });

  test('a queued routing', async ({ page, server, openApp, captureScreen }) => {
    const title = ''.padEnd(maxLengths.DocumentCreate.title, '关于进一步做好岁末年初安全生产工作的通知');
    await openApp(await server.createAccount());
    await waitForStoredQuery(page, 'getDirectory');
    await disconnect(page);
    await openRoutingForm(page);
    await attachFile(page, { ...PDF_FILE, name: `${title}.pdf` });
    await addRecipients(page, [server.admin.name]);
    await pressButton(page, t('documents.form.sendTo', { name: server.admin.name }));
    await getVisibleText(page, t('common.waitingToSync')).waitFor();
    await openActionQueue(page);
    await page.getByRole('status').waitFor({ state: 'hidden' });
    await captureScreen('offline-queue-longest');
  });
});

test('error boundary', async ({ page, server, openDemo, captureScreen }) => {
  // React and the error boundary both report the error that this test causes.
  await page.addInitScript(() => {
    console.error = () => undefined;
    window.reportError = () => undefined;
  });
  await page.route(`${server.url}/home`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), directory: null } });
  });
  // The setup checklist of an officeAdmin throws when it renders without `directory`.
  await openDemo('officeAdmin');
  await getVisibleText(page, t('offline.crash.title')).waitFor();
  await captureScreen('error-boundary');
});
