import { openHandover, openPersonEditor } from './support/directory';
import { approveDocument, createRouting, getTrailRow, openDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton, selectMenuAction, selectTab } from './support/preview';

test('after a number is handed over in mid-routing, the successor signs and the trail shows both people', async ({
  page,
  server,
  openApp,
}) => {
  const [sender, firstSigner] = [await server.createAccount(), await server.createAccount()];
  const predecessor = await server.createPerson({ name: '范长青', title: '主任' });
  const { title, steps } = await createRouting(sender, [firstSigner, predecessor]);
  await firstSigner.api.post(`/route-steps/${steps[0]?.id}/approve`);

  await openApp(server.admin);
  await openPersonEditor(page, predecessor.name);
  await page.getByRole('textbox', { name: '姓名' }).fill('高明远');
  await pressButton(page, '保存');
  await pressButton(page, /^换人了/);
  await expect(getVisibleText(page, title)).toBeVisible();
  await pressButton(page, '办理交接');
  await pressButton(page, '确认交接');
  await getVisibleText(page, '已交接给高明远').waitFor();

  await openApp(await server.signIn(predecessor.phone));
  await openDocument(page, title);
  await approveDocument(page);
  await selectTab(page, '流转记录');

  await expect(getTrailRow(page, '范长青')).toContainText('已交接');
  await expect(getTrailRow(page, '高明远')).toContainText('已同意');
  await expect(getTrailRow(page, '高明远')).toContainText('接替范长青');
});

test('an existing colleague takes over the position and the selected roles', async ({ page, server, openApp }) => {
  const predecessor = await server.createPerson({ title: '后勤科长', roles: ['affairsManager'] });
  const successor = await server.createAccount();
  await openApp(server.admin);
  await openHandover(page, predecessor.name, successor.name);
  await page.getByRole('switch', { name: '管理角色' }).click();

  await pressButton(page, '办理交接');
  await pressButton(page, '确认交接');

  await getVisibleText(page, `已交接给${successor.name}`).waitFor();
  expect((await successor.api.get('/me')).data).toMatchObject({
    title: '后勤科长',
    roles: ['staff', 'affairsManager'],
  });
});

test('the confirmation says that a colleague who takes the number must sign in again', async ({
  page,
  server,
  openApp,
}) => {
  const [predecessor, successor] = [await server.createPerson(), await server.createPerson()];
  await openApp(server.admin);
  await openHandover(page, predecessor.name, successor.name);
  await page.getByRole('switch', { name: '工作号码' }).click();

  await pressButton(page, '办理交接');

  await expect(page.getByRole('alertdialog')).toContainText(`${successor.name}须改用该号码重新登录`);
});

test("the confirmation says that a colleague's own position is replaced", async ({ page, server, openApp }) => {
  const [predecessor, successor] = [await server.createPerson(), await server.createPerson()];
  await openApp(server.admin);
  await openHandover(page, predecessor.name, successor.name);

  await pressButton(page, '办理交接');

  await expect(page.getByRole('alertdialog')).toContainText(`${successor.name}原有的部门、职务和分工将被替换`);
});

test("a new successor's duplicate number is reported beside its field", async ({ page, server, openApp }) => {
  const [predecessor, holder] = [await server.createPerson(), await server.createPerson()];
  await openApp(server.admin);
  await openPersonEditor(page, predecessor.name);
  await selectMenuAction(page, '岗位交接');
  await selectTab(page, '新到人员');
  await page.getByRole('textbox', { name: '接任人姓名' }).fill('高明远');
  await page.getByRole('textbox', { name: '接任人手机号码' }).fill(holder.phone);

  await pressButton(page, '办理交接');
  await pressButton(page, '确认交接');

  await expect(page.getByRole('alert')).toContainText(`该号码已由${holder.name}使用`);
});
