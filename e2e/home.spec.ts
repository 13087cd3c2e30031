import { createDoor } from './support/access';
import { pickDepartment } from './support/directory';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/preview';

test('staff see no administration tiles', async ({ page, server, openApp }) => {
  await openApp(await server.createAccount());

  await expect(page.getByRole('heading', { name: /常用功能|办公室管理|后勤管理/ })).toHaveText(['常用功能']);
});

test.describe('when the summary cannot be loaded', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    const manager = await server.createAccount({ roles: ['affairsManager'] });
    await createDoor(manager, '东门', [manager]);
    await page.route('**/home', (route) => route.fulfill({ status: 503, json: { code: 'database_unavailable' } }));
    await openApp(manager);
    await getVisibleText(page, '加载失败').waitFor();
  });

  for (const buttonName of ['门禁通行', '出示通行码']) {
    test(`the button "${buttonName}" opens the pass`, async ({ page }) => {
      await pressButton(page, buttonName);

      await expect(page.getByRole('img', { name: '通行码' })).toBeVisible();
    });
  }
});

test('following the checklist completes the setup', async ({ page, server, openApp }) => {
  await openApp(server.admin);

  await pressButton(page, '去添加');
  await pressButton(page, '添加部门');
  await page.getByRole('textbox', { name: '部门名称' }).fill('后勤科');
  await pressButton(page, '保存');
  await pressButton(page, '返回');
  await getVisibleText(page, '2 / 4').waitFor();
  await pressButton(page, '去添加');
  await pressButton(page, '添加人员');
  await page.getByRole('textbox', { name: '姓名' }).fill('何建华');
  await page.getByRole('textbox', { name: '手机号码' }).fill(server.generatePhone());
  await pressButton(page, '部门 请选择');
  await pickDepartment(page, '后勤科');
  await page.getByRole('switch', { name: '后勤管理员' }).click();
  await pressButton(page, '保存');
  await pressButton(page, '返回');

  await expect(getVisibleText(page, '在职 2 人')).toBeVisible();
  await expect(getVisibleText(page, '完成设置')).toBeHidden();
});
