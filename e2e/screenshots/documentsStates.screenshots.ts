import { test } from './fixtures';
import { createRouting, DAMAGED_FILE, openDocument } from '../support/documents';
import { getVisibleText, openTab, pressButton, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('query states', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.documents'));
  await captureQueryStates('documents-inbox');
  await openDocument(page, '春节期间值班');
  await captureQueryStates('documents-detail');
  await pressButton(page, t('common.back'));
  await openTab(page, t('tabs.profile'));
  await pressButton(page, matchStart('documents.delegation.title'));
  await captureQueryStates('documents-delegation');
});

test('a file that cannot be displayed', async ({ page, openDemo, captureScreen }) => {
  await page.route('**/documents/*/file', (route) => route.fulfill({ body: DAMAGED_FILE.buffer }));
  await openDemo('leader');
  await openDocument(page, '春节期间值班');
  await getVisibleText(page, t('documents.viewer.failedTitle')).waitFor();
  await captureScreen('documents-viewer-failed');
});

test('a file that is downloading', async ({ page, openDemo, captureScreen }) => {
  // A handler that does not answer leaves the request pending.
  await page.route('**/documents/*/file', () => {});
  await openDemo('leader');
  await openDocument(page, '春节期间值班');
  await page.getByRole('button', { name: t('common.loading') }).waitFor();
  await captureScreen('documents-viewer-loading');
});

test.describe('in a new installation', () => {
  test.use({ hasDemoData: false });

  test('an empty inbox', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await openTab(page, t('tabs.documents'));
    await captureScreen('documents-empty');
    await selectTab(page, t('documents.tabs.sent'));
    await captureScreen('documents-sent-empty');
    await page.getByRole('searchbox').fill('防汛');
    await getVisibleText(page, t('documents.inbox.noMatchTitle')).waitFor();
    await captureScreen('documents-no-match');
  });

  test('a reassignment by an officeAdmin', async ({ page, server, openApp, captureScreen }) => {
    const sender = await server.createAccount({ name: '高志远', title: '科员' });
    const reader = await server.createPerson({ name: '梁国栋', title: '副局长' });
    const { title } = await createRouting(sender, [reader], { title: '关于做好防汛物资储备工作的通知', mode: 'read' });
    for (const { id } of [reader, sender]) {
      await server.admin.api.post(`/people/${id}/deactivate`);
    }
    await openApp(server.admin);
    await openDocument(page, title, t('documents.tabs.toSign'));
    await captureScreen('documents-reassign');
    await pressButton(page, t('documents.dismiss.label'));
    await captureScreen('documents-dismiss');
    await pressButton(page, t('common.cancel'));
    await selectTab(page, t('documents.detail.file'));
    await captureScreen('documents-restricted');
  });

  test('a purged file', async ({ page, server, openApp, captureScreen }) => {
    const sender = await server.createAccount({ name: '高志远', title: '科员' });
    const signer = await server.createPerson({ name: '梁国栋', title: '副局长' });
    const { id, title } = await createRouting(sender, [signer], { title: '关于做好防汛物资储备工作的通知' });
    await server.api.post(`/dev/documents/${id}/purge`);
    await openApp(sender);
    await openDocument(page, title, t('documents.tabs.sent'));
    await getVisibleText(page, t('documents.detail.resubmit')).waitFor();
    await captureScreen('documents-purged-trail');
    await selectTab(page, t('documents.detail.file'));
    await captureScreen('documents-purged');
  });

  test('a document that is withdrawn before it is opened', async ({ page, server, openApp, captureScreen }) => {
    const sender = await server.createAccount();
    const { id, title } = await createRouting(sender, [server.admin]);
    await openApp(server.admin);
    await openTab(page, t('tabs.documents'));
    await page.getByRole('button', { name: title }).waitFor();
    await sender.api.post(`/documents/${id}/withdraw`);
    await pressButton(page, new RegExp(`^${title}`));
    await getVisibleText(page, t('documents.detail.unavailableTitle')).waitFor();
    await captureScreen('documents-unavailable');
  });
});
