import {
  approveDocument,
  createRouting,
  DAMAGED_FILE,
  IMAGE_FILE,
  openDocument,
  PDF_FILE,
  waitForPdf,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { disconnect, reconnect } from './support/offline';
import { getDeviceCalls, getVisibleText, pressButton } from './support/preview';
import type { Account } from './support/testServer';

const FILE_URL_PATTERN = '**/documents/*/file';

let recipient: Account;

test.beforeEach(async ({ server }) => {
  recipient = await server.createAccount();
});

for (const file of [PDF_FILE, IMAGE_FILE]) {
  test(`the viewer watermarks ${file.mimeType}`, async ({ page, server, openApp }) => {
    const { title } = await createRouting(server.admin, [recipient], {}, file);
    await openApp(recipient);

    await openDocument(page, title);

    const expectedText = new RegExp(`${recipient.name} ${recipient.phone.slice(-4)} \\d{4}-\\d{2}-\\d{2}`);
    await expect(page.getByText(expectedText).first()).toBeVisible();
  });
}

test('the viewer blocks screenshots', async ({ page, server, openApp }) => {
  const { title } = await createRouting(server.admin, [recipient]);
  await openApp(recipient);

  await openDocument(page, title);
  await waitForPdf(page);

  expect(await getDeviceCalls(page, 'blockScreenshots')).toHaveLength(1);
});

test('Mark read is disabled until an image has loaded', async ({ page, server, openApp }) => {
  const { title } = await createRouting(server.admin, [recipient], { mode: 'read' }, IMAGE_FILE);
  const responseDelay = Promise.withResolvers<void>();
  await page.route(FILE_URL_PATTERN, (route) => responseDelay.promise.then(() => route.continue()));
  await openApp(recipient);

  await openDocument(page, title, '待阅');
  await expect(page.getByRole('button', { name: '正在加载' })).toBeDisabled();
  responseDelay.resolve();

  await expect(page.getByRole('button', { name: '标记已阅' })).toBeEnabled();
});

test('a failed download disables Mark read and says why', async ({ page, server, openApp }) => {
  const { title } = await createRouting(server.admin, [recipient], { mode: 'read' });
  await page.route(FILE_URL_PATTERN, (route) => route.abort());
  await openApp(recipient);

  await openDocument(page, title, '待阅');

  await expect(getVisibleText(page, '正文未能显示，暂不能标记已阅')).toBeVisible();
  await expect(page.getByRole('button', { name: '标记已阅' })).toBeDisabled();
});

test('a failed download is repeated on reconnect', async ({ page, server, openApp }) => {
  const { title } = await createRouting(server.admin, [recipient]);
  await page.route(FILE_URL_PATTERN, (route) => route.abort());
  await openApp(recipient);
  await openDocument(page, title);
  await getVisibleText(page, '正文未能显示，暂不能同意').waitFor();
  await disconnect(page);
  await getVisibleText(page, /^离线$/).waitFor();
  await page.unroute(FILE_URL_PATTERN);

  await reconnect(page);

  await expect(page.getByRole('button', { name: '同意' })).toBeEnabled();
});

test.describe('when the downloaded file is damaged', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    const { title } = await createRouting(server.admin, [recipient]);
    await page.route(FILE_URL_PATTERN, (route) => route.fulfill({ body: DAMAGED_FILE.buffer }));
    await openApp(recipient);
    await openDocument(page, title);
    await getVisibleText(page, '文件无法显示').waitFor();
  });

  test('the signer can return it but not approve it', async ({ page }) => {
    await expect(page.getByRole('button', { name: '退回' })).toBeEnabled();
    await expect(page.getByRole('button', { name: '同意' })).toBeDisabled();
  });

  test('a signer who has read it on paper approves it', async ({ page }) => {
    await page.getByRole('switch', { name: '我已阅读纸质件' }).click();

    await approveDocument(page);

    expect((await recipient.api.get('/documents?tab=done')).data.items).toMatchObject([{ state: 'completed' }]);
  });

  test('Retry downloads it again', async ({ page }) => {
    await page.unroute(FILE_URL_PATTERN);

    await pressButton(page, '重试');

    await expect(getVisibleText(page, '第 1/2 页')).toBeVisible();
  });
});
