import { pickPeople, pickPerson } from './support/directory';
import { approveDocument, createRouting, getTrailRow, openDocument, waitForPdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { disconnect, reconnect } from './support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from './support/preview';
import type { Account } from './support/testServer';

let sender: Account;
let firstSigner: Account;
let secondSigner: Account;

test.beforeEach(async ({ server: { createAccount } }) => {
  [sender, firstSigner, secondSigner] = await Promise.all([createAccount(), createAccount(), createAccount()]);
});

test('acceptance 3: the first approval makes the second step pending and leaves the third waiting', async ({
  page,
  server,
  openApp,
}) => {
  const thirdSigner = await server.createPerson();
  const { title } = await createRouting(sender, [firstSigner, secondSigner, thirdSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);

  await approveDocument(page);

  await selectTab(page, '流转记录');
  await expect(getTrailRow(page, firstSigner.name)).toContainText('已同意');
  await expect(getTrailRow(page, secondSigner.name)).toContainText('待签批');
  await expect(getTrailRow(page, thirdSigner.name)).toContainText('未开始');
});

test('acceptance 4: a return at step 2 returns the document, and the sender sees the comment', async ({
  page,
  openApp,
}) => {
  const { title, steps } = await createRouting(sender, [firstSigner, secondSigner]);
  await firstSigner.api.post(`/route-steps/${steps[0]?.id}/approve`);
  await openApp(secondSigner);
  await openDocument(page, title);

  await pressButton(page, '退回');
  await page.getByRole('textbox', { name: '退回意见' }).fill('请补充经费来源');
  await pressButton(page, '确认退回');
  await expect(getVisibleText(page, '已退回发起人')).toBeVisible();

  await openApp(sender);
  await openTab(page, '公文');
  await selectTab(page, '我发出的');
  await pressButton(page, new RegExp(`^${title}.*已退回$`));
  await expect(getTrailRow(page, secondSigner.name)).toContainText('请补充经费来源');
});

test('approving the first pending document is four taps from Home', async ({ page, openApp }) => {
  await createRouting(sender, [firstSigner], { title: '设备请示' });
  const { id } = await createRouting(sender, [firstSigner], { title: '资金请示', dueAt: new Date().toISOString() });
  await openApp(firstSigner);

  await pressButton(page, /待我签批/);
  await page.getByRole('button', { name: '请示' }).first().click();
  await pressButton(page, '同意');
  await pressButton(page, '确认同意');

  await expect(getVisibleText(page, '签批已提交')).toBeVisible();
  expect((await sender.api.get(`/documents/${id}`)).data.state).toBe('completed');
});

test('a document that was signed earlier says so under its file', async ({ page, openApp }) => {
  const { title, steps } = await createRouting(sender, [firstSigner, secondSigner]);
  await firstSigner.api.post(`/route-steps/${steps[0]?.id}/approve`);
  await openApp(firstSigner);

  await openDocument(page, title, '已办');

  await expect(getVisibleText(page, '您已办理')).toBeVisible();
});

test('a return requires a comment', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);

  await pressButton(page, '退回');
  await pressButton(page, '确认退回');

  await expect(getVisibleText(page, '此项不能为空')).toBeVisible();
});

test('a common phrase becomes the comment', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);
  await selectTab(page, '流转记录');

  await pressButton(page, '同意');
  await pressButton(page, '请尽快办理');
  await pressButton(page, '确认同意');

  await expect(getTrailRow(page, firstSigner.name)).toContainText('请尽快办理');
});

test('after a decision, the next document opens with one tap and no connection', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  const nextDocument = await createRouting(sender, [firstSigner], { title: '资金请示' });
  const nextFileResponse = page.waitForResponse(`**${nextDocument.fileUrl}`);
  await openApp(firstSigner);
  await openDocument(page, title);
  await (await nextFileResponse).finished();
  await approveDocument(page);
  await disconnect(page);

  await pressButton(page, '下一件');

  await expect(page.getByRole('heading', { name: '资金请示' })).toBeVisible();
  await expect(getVisibleText(page, '第 1/2 页')).toBeVisible();
});

test('an approval without a connection says so and keeps its comment', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);
  await pressButton(page, '同意');
  await page.getByRole('textbox', { name: '签批意见' }).fill('请财政局先行审核');
  await disconnect(page);

  await pressButton(page, '确认同意');

  await expect(getVisibleText(page, '需要联网，请检查网络后重试')).toBeVisible();
  await expect(page.getByRole('textbox', { name: '签批意见' })).toHaveValue('请财政局先行审核');
});

test('an unsent comment survives a restart', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);
  await pressButton(page, '同意');
  await page.getByRole('textbox', { name: '签批意见' }).fill('请财政局先行审核');

  await page.reload();
  await openDocument(page, title);
  await pressButton(page, '同意');

  await expect(page.getByRole('textbox', { name: '签批意见' })).toHaveValue('请财政局先行审核');
});

test('marking read offline shows as waiting and takes effect on reconnect', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner], { mode: 'read' });
  await openApp(firstSigner);
  await openDocument(page, title, '待阅');
  await waitForPdf(page);
  await selectTab(page, '流转记录');
  await disconnect(page);

  await pressButton(page, '标记已阅');
  await expect(getTrailRow(page, firstSigner.name)).toContainText('待同步');
  await reconnect(page);

  await expect(getTrailRow(page, firstSigner.name)).toContainText('已阅');
});

test('forwarding offline shows as waiting and adds the reader on reconnect', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openDocument(page, title);
  await selectTab(page, '流转记录');
  await pressButton(page, '转阅');
  await page.getByRole('checkbox').first().waitFor();
  await disconnect(page);

  await pickPeople(page, [secondSigner.name]);
  await expect(getVisibleText(page, '转给 1 人阅知，待同步')).toBeVisible();
  await reconnect(page);

  await expect(getTrailRow(page, secondSigner.name)).toContainText(`由${firstSigner.name}转阅`);
});

test('the trail marks a reader who was forwarded an overdue document as overdue', async ({ page, server, openApp }) => {
  const reader = await server.createPerson();
  const { id, title } = await createRouting(sender, [firstSigner], { dueAt: '2026-01-05T09:00:00Z' });
  await sender.api.post(`/documents/${id}/forward`, { personIds: [reader.id] });
  await openApp(sender);

  await openDocument(page, title, '我发出的');

  await expect(getTrailRow(page, reader.name)).toContainText('已逾期');
});

for (const [action, label] of [
  ['transfer', '转办'],
  ['added signer', '加签'],
] as const) {
  test(`the trail says who caused the ${action}`, async ({ page, openApp }) => {
    const { title } = await createRouting(sender, [firstSigner]);
    await openApp(firstSigner);
    await openDocument(page, title);
    await selectTab(page, '流转记录');

    await selectMenuAction(page, label);
    await pickPerson(page, secondSigner.name);
    await pressButton(page, label);

    await expect(getTrailRow(page, secondSigner.name)).toContainText(`由${firstSigner.name}${label}`);
  });
}

test('a delegate signs a pending step on behalf of its assignee', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [firstSigner]);
  await openApp(firstSigner);
  await openTab(page, '我的');
  await pressButton(page, /^签批委托/);
  await pressButton(page, /^受托人/);
  await pickPerson(page, secondSigner.name);
  await pressButton(page, '保存');
  await expect(page.getByRole('button', { name: '签批委托' })).toContainText(secondSigner.name);

  await openApp(secondSigner);
  await openDocument(page, title);
  await approveDocument(page);

  await selectTab(page, '流转记录');
  await expect(getTrailRow(page, `${secondSigner.name} 代 ${firstSigner.name}`)).toContainText('已同意');
});
