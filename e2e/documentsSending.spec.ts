import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { maxLengths } from '@/services/api/generated/limits.gen';

import { pickPerson, searchPeople } from './support/directory';
import {
  addRecipients,
  attachFile,
  createRouting,
  DAMAGED_FILE,
  getTrailRow,
  openDocument,
  openRoutingForm,
  PDF_FILE,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { disconnect, reconnect } from './support/offline';
import { getDownloadName, getVisibleText, pressButton, selectMenuAction, selectTab } from './support/preview';
import type { Account } from './support/testServer';

let sender: Account;
let signer: Account;

test.beforeEach(async ({ server }) => {
  [sender, signer] = await Promise.all([server.createAccount(), server.createAccount()]);
});

test('closing the person picker asks before it discards a selection', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await pressButton(page, /^从通讯录添加/);
  await searchPeople(page, signer.name);
  await page.getByRole('checkbox', { name: signer.name }).click();

  await pressButton(page, '关闭');
  await pressButton(page, '继续填写');

  await expect(page.getByRole('checkbox', { name: signer.name })).toBeChecked();
});

test('a new routing reaches its signer with the entered fields', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await page.getByRole('textbox', { name: '标题' }).fill('关于春节值班的通知');
  await page.getByRole('textbox', { name: '文号' }).fill('溪政办〔2027〕3号');
  await attachFile(page, { ...PDF_FILE, name: '通知 (100%)"终稿".pdf' });
  await selectTab(page, '紧急');
  await addRecipients(page, [signer.name]);

  await pressButton(page, `发送给${signer.name}`);

  await expect(page.getByRole('button', { name: '关于春节值班的通知' })).toContainText('第 1/1 步');
  const [{ id }] = (await signer.api.get('/documents?tab=toSign')).data.items;
  expect((await signer.api.get(`/documents/${id}`)).data).toMatchObject({
    referenceNumber: '溪政办〔2027〕3号',
    urgency: 'urgent',
    fileName: '通知 (100%)"终稿".pdf',
  });
});

test('an empty form names each missing field', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);

  await pressButton(page, '发送');

  for (const message of ['此项不能为空', '请添加要流转的文件', '请至少添加一位签批人']) {
    await expect(getVisibleText(page, message)).toBeVisible();
  }
});

test('a missing signer is reported on a screen too short to show that field', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(sender);
  await openRoutingForm(page);
  await attachFile(page);

  await pressButton(page, '发送');

  await expect(getVisibleText(page, '请至少添加一位签批人').last()).toBeInViewport();
});

test('a draft whose due date has passed is not sent', async ({ page, openApp }) => {
  const fields = { title: '工作计划', mode: 'sign', recipientIds: signer.id, dueAt: '2026-01-05T09:00:00Z' };
  await sender.api.putForm(`/documents/${randomUUID()}/draft`, fields);
  await openApp(sender);
  await openDocument(page, fields.title, '我发出的');
  await attachFile(page);

  await pressButton(page, `发送给${signer.name}`);

  await expect(page.getByRole('button', { name: '截止时间' })).toContainText('截止时间已过');
  expect((await signer.api.get('/documents?tab=toSign')).data.items).toEqual([]);
});

test('a title from a long file name is truncated to its limit', async ({ page, openApp }) => {
  const expectedTitle = ''.padEnd(maxLengths.DocumentCreate.title, '关于春节值班的通知');
  await openApp(sender);
  await openRoutingForm(page);

  await attachFile(page, { ...PDF_FILE, name: `${expectedTitle}终稿.pdf` });

  await expect(page.getByRole('textbox', { name: '标题' })).toHaveValue(expectedTitle);
});

test('a file over 20 MB is rejected when it is picked', async ({ page, openApp }, testInfo) => {
  const filePath = testInfo.outputPath('scan.pdf');
  await writeFile(filePath, Buffer.alloc(20 * 1024 * 1024 + 1));
  await openApp(sender);
  await openRoutingForm(page);

  await attachFile(page, filePath);

  await expect(getVisibleText(page, '文件不能超过 20 MB')).toBeVisible();
});

test('a damaged file is rejected with the cause, and the form keeps its input', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await attachFile(page, DAMAGED_FILE);
  await addRecipients(page, [signer.name]);

  await pressButton(page, `发送给${signer.name}`);

  await expect(page.getByRole('button', { name: DAMAGED_FILE.name })).toContainText('文件已损坏');
  await expect(page.getByRole('textbox', { name: '标题' })).toHaveValue('值班通知');
});

test('removing a rejected file removes its error message', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await attachFile(page, DAMAGED_FILE);
  await addRecipients(page, [signer.name]);
  await pressButton(page, `发送给${signer.name}`);
  await page.getByRole('button', { name: '文件已损坏' }).waitFor();

  await pressButton(page, '移除文件');

  await expect(page.getByRole('button', { name: '添加文件' })).not.toContainText('文件已损坏');
});

test('a routing sent offline waits in Sent and is uploaded on reconnect', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await attachFile(page);
  await addRecipients(page, [signer.name]);
  await disconnect(page);

  await pressButton(page, `发送给${signer.name}`);
  await expect(getVisibleText(page, '待同步')).toBeVisible();
  await reconnect(page);

  await expect(page.getByRole('button', { name: '值班通知' })).toContainText('第 1/1 步');
});

test('a draft keeps its file and is finished later', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await attachFile(page);
  await pressButton(page, '存草稿');

  await pressButton(page, /^值班通知.*草稿$/);
  await addRecipients(page, [signer.name]);
  await pressButton(page, `发送给${signer.name}`);

  await expect(page.getByRole('button', { name: '值班通知' })).toContainText('第 1/1 步');
});

test('a draft can be deleted', async ({ page, openApp }) => {
  await openApp(sender);
  await openRoutingForm(page);
  await page.getByRole('textbox', { name: '标题' }).fill('工作计划');
  await pressButton(page, '存草稿');
  await pressButton(page, /^工作计划.*草稿$/);

  await pressButton(page, '删除草稿');
  await pressButton(page, '删除');

  await expect(getVisibleText(page, '还没有发出公文')).toBeVisible();
});

test('a withdrawn document is resubmitted with its fields and links to the earlier trail', async ({
  page,
  openApp,
}) => {
  const { title } = await createRouting(sender, [signer]);
  await openApp(sender);
  await openDocument(page, title, '我发出的');
  await selectMenuAction(page, '撤回');
  await pressButton(page, '撤回');

  await pressButton(page, '修改后重新发起');
  await pressButton(page, `发送给${signer.name}`);
  await pressButton(page, /第 1\/1 步$/);
  await pressButton(page, '查看上一次流转');

  await expect(getTrailRow(page, signer.name)).toContainText('未办理');
});

test('sending a draft that was opened from its earlier routing is confirmed', async ({ page, openApp }) => {
  const { id, title } = await createRouting(sender, [signer]);
  await sender.api.post(`/documents/${id}/withdraw`);
  await openApp(sender);
  await openDocument(page, title, '我发出的');
  await pressButton(page, '修改后重新发起');
  await pressButton(page, '存草稿');
  await pressButton(page, /已撤回$/);
  await pressButton(page, '查看重新发起的流转');

  await pressButton(page, `发送给${signer.name}`);

  await expect(getVisibleText(page, '公文已发出')).toBeVisible();
  await expect(page.getByRole('button', { name: /第 1\/1 步$/ })).toBeVisible();
});

test('the sender sees who has read', async ({ page, server, openApp }) => {
  const reader = await server.createPerson();
  const { title, steps } = await createRouting(sender, [signer, reader], { mode: 'read' });
  await signer.api.post(`/route-steps/${steps[0]?.id}/read`);
  await openApp(sender);

  await openDocument(page, title, '我发出的');

  await expect(getTrailRow(page, signer.name)).toContainText('已阅');
  await expect(getTrailRow(page, reader.name)).toContainText('未阅');
});

test('the sender can remind once an hour', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [signer]);
  await openApp(sender);
  await openDocument(page, title, '我发出的');

  await selectMenuAction(page, '催办');
  await expect(getVisibleText(page, '已提醒当前办理人')).toBeVisible();
  await selectMenuAction(page, '催办');

  await expect(getVisibleText(page, '每小时只能催办一次')).toBeVisible();
});

test('the sender reassigns the step of a deactivated signer', async ({ page, server, openApp }) => {
  const replacement = await server.createPerson();
  const { title } = await createRouting(sender, [signer]);
  await server.admin.api.post(`/people/${signer.id}/deactivate`);
  await openApp(sender);
  await openDocument(page, title, '待签');

  await pressButton(page, '改派');
  await pickPerson(page, replacement.name);
  await page.getByRole('alertdialog').getByRole('button', { name: '改派' }).click();

  await expect(getTrailRow(page, replacement.name)).toContainText('待签批');
});

test('the routing slip is shared as a PDF', async ({ page, openApp }) => {
  const { title } = await createRouting(sender, [signer]);
  await openApp(sender);
  await openDocument(page, title, '我发出的');

  const fileName = await getDownloadName(page, () => selectMenuAction(page, '导出处理单'));

  expect(fileName).toBe(`处理单-${title}.pdf`);
});
