import { createDoor, getReaderUrl, scanAtReader } from './support/access';
import { pickPerson } from './support/directory';
import { expect, test } from './support/fixtures';
import { getDownloadName, getVisibleText, pressButton, selectTab } from './support/preview';
import type { Account } from './support/testServer';

const NO_MATCH_TEXT = '没有符合条件的记录';

let manager: Account;

test.beforeEach(async ({ server }) => {
  manager = await server.createAccount({ roles: ['affairsManager'] });
});

test('a reader connects with the address that a new door shows', async ({ page, openApp }) => {
  await openApp(manager);
  await pressButton(page, /^门禁授权/);
  await pressButton(page, '添加门禁');
  await page.getByRole('textbox', { name: '门禁名称' }).fill('机关大院西门');
  await pressButton(page, '保存');

  await scanAtReader(await getVisibleText(page, /\/access\/readers\//).innerText(), 'unreadable');

  await pressButton(page, '我已保存');
  await expect(getVisibleText(page, /^今天 \d\d:\d\d$/)).toBeVisible();
});

test('a duplicate door name is reported in its field', async ({ page, openApp }) => {
  await createDoor(manager, '地下车库', []);
  await openApp(manager);
  await pressButton(page, /^门禁授权/);
  await pressButton(page, '添加门禁');

  await page.getByRole('textbox', { name: '门禁名称' }).fill('地下车库');
  await pressButton(page, '保存');

  await expect(getVisibleText(page, '已有名为“地下车库”的门禁')).toBeVisible();
  await expect(page.getByRole('textbox', { name: '门禁名称' })).toBeFocused();
});

test('replacing a reader key shows a new key', async ({ page, openApp }) => {
  const door = await createDoor(manager, '机房', []);
  await openApp(manager);
  await pressButton(page, /^门禁授权/);
  await pressButton(page, /^机房/);

  await pressButton(page, /^更换读卡器密钥/);
  await pressButton(page, '更换');

  await expect(getVisibleText(page, /^[0-9a-f]{32}$/)).not.toHaveText(door.readerKey);
});

test('the manager grants a door to a department’s people at once', async ({ page, server, openApp }) => {
  const department = await server.createDepartment('县档案局');
  const subdepartment = await server.createDepartment('保管股', department.id);
  await server.createPerson({ departmentId: department.id });
  await server.createPerson({ departmentId: subdepartment.id });
  await createDoor(manager, '档案室', []);
  await openApp(manager);
  await pressButton(page, /^门禁授权/);
  await pressButton(page, /^档案室/);

  await pressButton(page, '添加授权');
  await page
    .getByRole('checkbox', { name: /县档案局/ })
    .first()
    .click();
  await pressButton(page, /^确定（/);

  await expect(getVisibleText(page, '已为 2 人授权')).toBeVisible();
  await expect(page.getByRole('button', { name: /^撤销.*的授权$/ })).toHaveCount(2);
});

test('the manager revokes one person’s grant', async ({ page, server, openApp }) => {
  const holder = await server.createAccount();
  await createDoor(manager, '会议中心', [holder]);
  await openApp(manager);
  await pressButton(page, /^门禁授权/);
  await pressButton(page, /^会议中心/);

  await pressButton(page, `撤销${holder.name}的授权`);
  await pressButton(page, '撤销');

  await expect(getVisibleText(page, '还没有人可以通行')).toBeVisible();
  expect((await holder.api.get('/access/pass')).data.doors).toEqual([]);
});

test.describe('entry log', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await scanAtReader(getReaderUrl(server, await createDoor(manager, '东门', [])), 'unreadable');
    await createDoor(manager, '西门', []);
    await openApp(manager);
    await pressButton(page, '通行记录 1 次被拒绝');
    await expect(getVisibleText(page, '东门 · 无法识别的二维码')).toBeVisible();
  });

  test('the result filter omits other results', async ({ page }) => {
    await selectTab(page, '放行');

    await expect(getVisibleText(page, NO_MATCH_TEXT)).toBeVisible();
  });

  test('the door filter omits other doors', async ({ page }) => {
    await pressButton(page, '全部门禁');
    await page.getByRole('radio', { name: '西门' }).click();

    await expect(getVisibleText(page, NO_MATCH_TEXT)).toBeVisible();
  });

  test('the person filter omits other people', async ({ page }) => {
    await pressButton(page, '全部人员');
    await pickPerson(page, manager.name);

    await expect(getVisibleText(page, NO_MATCH_TEXT)).toBeVisible();
  });

  test('the date sheet marks a day that was chosen in the picker', async ({ page }) => {
    const otherDayOption = page.getByRole('radio', { name: '其他日期' });
    await pressButton(page, '全部日期');
    await otherDayOption.click();
    await page.getByLabel('Date and time').fill('2020-01-12');
    await pressButton(page, '确定');

    await pressButton(page, '2020/1/12');

    await expect(otherDayOption).toBeChecked();
  });

  test('a date filter without a match can be cleared', async ({ page }) => {
    await pressButton(page, '全部日期');
    await page.getByRole('radio', { name: '上月' }).click();

    await pressButton(page, '清除筛选');

    await expect(getVisibleText(page, '放行 0 次 · 拒绝 1 次')).toBeVisible();
  });

  test('the log exports as a workbook', async ({ page }) => {
    const fileName = await getDownloadName(page, () => pressButton(page, '导出'));

    expect(fileName).toMatch(/^通行记录 .*\.xlsx$/);
  });
});
