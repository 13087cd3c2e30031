import type { Page } from '@playwright/test';

import type { DirectoryResponse } from '@/services/api/generated';

import { openDepartmentMenu, openPersonEditor, pickDepartment, searchPeople } from './support/directory';
import { expect, test } from './support/fixtures';
import { disconnect } from './support/offline';
import { getVisibleText, pressButton, selectMenuAction, selectTab } from './support/preview';
import type { TestServer } from './support/testServer';

async function openNewPersonForm(page: Page) {
  await pressButton(page, /^人员管理/);
  await pressButton(page, '添加人员');
}

async function fillNewPerson(page: Page, fields: { name: string; phone: string; departmentName: string }) {
  await openNewPersonForm(page);
  await page.getByRole('textbox', { name: '姓名' }).fill(fields.name);
  await page.getByRole('textbox', { name: '手机号码' }).fill(fields.phone);
  await pressButton(page, '部门 请选择');
  await pickDepartment(page, fields.departmentName);
}

async function saveForm(page: Page) {
  await pressButton(page, '保存');
  await getVisibleText(page, '已保存').waitFor();
}

async function fetchDirectory(server: TestServer) {
  return (await server.admin.api.get<DirectoryResponse>('/directory')).data;
}

test('acceptance 2: a duplicate number blocks the save and names its holder', async ({ page, server, openApp }) => {
  const holder = await server.createPerson();
  await openApp(server.admin);
  await fillNewPerson(page, { ...holder, name: '钱多多' });

  await pressButton(page, '保存');

  await expect(page.getByRole('alert')).toContainText(`该号码已由${holder.name}使用`);
  expect((await fetchDirectory(server)).people.map(({ name }) => name)).not.toContain('钱多多');
});

test("a deactivated person's number is rejected with the next step", async ({ page, server, openApp }) => {
  const holder = await server.createPerson();
  await server.admin.api.post(`/people/${holder.id}/deactivate`);
  await openApp(server.admin);
  await fillNewPerson(page, { ...holder, name: '钱多多' });

  await pressButton(page, '保存');

  await expect(page.getByRole('alert')).toContainText(
    `已停用的${holder.name}，请在“已停用”中为其恢复在职或办理岗位交接`,
  );
});

test('the first department is added from the person form, which keeps its input', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await openNewPersonForm(page);
  await page.getByRole('textbox', { name: '姓名' }).fill('欧阳晴');
  await pressButton(page, '部门 请选择');

  await pressButton(page, '添加部门');
  await page.getByRole('textbox', { name: '部门名称' }).fill('综合科');
  await saveForm(page);

  await expect(page.getByRole('textbox', { name: '姓名' })).toHaveValue('欧阳晴');
});

test('an added person appears in the list', async ({ page, server, openApp }) => {
  const department = await server.createDepartment();
  await openApp(server.admin);
  await fillNewPerson(page, {
    name: '欧阳晴',
    phone: `+86 ${server.generatePhone()}`,
    departmentName: department.name,
  });

  await saveForm(page);
  await searchPeople(page, 'oyq');

  await expect(page.getByRole('button', { name: /^欧阳晴/ })).toContainText(department.name);
});

test('an empty form marks name, number and department as required', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await openNewPersonForm(page);

  await pressButton(page, '保存');

  await expect(getVisibleText(page, '此项不能为空')).toHaveCount(3);
});

test('a missing department is repeated in a toast', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await openNewPersonForm(page);
  await page.getByRole('textbox', { name: '姓名' }).fill('钱多多');
  await page.getByRole('textbox', { name: '手机号码' }).fill(server.generatePhone());

  await pressButton(page, '保存');

  await expect(page.getByRole('status')).toContainText('请选择部门');
});

test("an edit keeps another administrator's change to a different field", async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp(server.admin);
  await openPersonEditor(page, person.name);
  await page.getByRole('switch', { name: '后勤管理员' }).click();
  await server.admin.api.patch(`/people/${person.id}`, { title: '科长' });

  await saveForm(page);

  const { data } = await server.admin.api.get(`/people/${person.id}`);
  expect(data).toMatchObject({ title: '科长', roles: ['staff', 'affairsManager'] });
});

test('a save without a connection says so and keeps the input', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp(server.admin);
  await openPersonEditor(page, person.name);
  await page.getByRole('textbox', { name: '职务' }).fill('科长');
  await disconnect(page);

  await pressButton(page, '保存');

  await expect(getVisibleText(page, /^需要联网/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: '职务' })).toHaveValue('科长');
});

test('a name correction keeps the same person', async ({ page, server, openApp }) => {
  const account = await server.createAccount();
  await openApp(server.admin);
  await openPersonEditor(page, account.name);
  await page.getByRole('textbox', { name: '姓名' }).fill('韩雪');

  await pressButton(page, '保存');
  await pressButton(page, /^是同一人/);

  await getVisibleText(page, '已保存').waitFor();
  expect((await account.api.get('/me')).data.name).toBe('韩雪');
});

for (const [menuLabel, confirmLabel] of [
  ['停用', '停用'],
  ['退出所有设备', '退出'],
] as const) {
  test(`"${menuLabel}" revokes the person's token`, async ({ page, server, openApp }) => {
    const account = await server.createAccount();
    await openApp(server.admin);
    await openPersonEditor(page, account.name);

    await selectMenuAction(page, menuLabel);
    await pressButton(page, confirmLabel);

    await page.getByRole('status').filter({ hasText: account.name }).waitFor();
    await expect(account.api.get('/me')).rejects.toThrow('unauthenticated');
  });
}

test('a deactivated person is reactivated from the Deactivated tab', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await server.admin.api.post(`/people/${person.id}/deactivate`);
  await openApp(server.admin);
  await pressButton(page, /^人员管理/);
  await selectTab(page, '已停用');
  await searchPeople(page, person.name);
  await pressButton(page, new RegExp(`^${person.name}`));

  await selectMenuAction(page, '恢复在职');
  await pressButton(page, '恢复');

  await getVisibleText(page, `已恢复${person.name}`).waitFor();
  expect((await fetchDirectory(server)).people.map(({ id }) => id)).toContain(person.id);
});

test('a department search counts only its results', async ({ page, server, openApp }) => {
  await server.createDepartment('县档案馆');
  await server.createDepartment();
  await openApp(server.admin);
  await pressButton(page, /^部门管理/);

  await page.getByRole('searchbox', { name: '搜索部门' }).fill('档案');

  await expect(getVisibleText(page, /^1 个部门$/)).toBeVisible();
});

test('a sub-department is added under its parent', async ({ page, server, openApp }) => {
  const parent = await server.createDepartment();
  await openApp(server.admin);
  await openDepartmentMenu(page, parent.name);
  await pressButton(page, '添加下级部门');
  await page.getByRole('textbox', { name: '部门名称' }).fill('督查股');

  await saveForm(page);

  await expect(getVisibleText(page, `${parent.name} / 督查股`)).toBeVisible();
});

test('a department is moved under another', async ({ page, server, openApp }) => {
  const [department, parent] = [await server.createDepartment(), await server.createDepartment()];
  await openApp(server.admin);
  await openDepartmentMenu(page, department.name);
  await pressButton(page, '改名或移动');
  await pressButton(page, /^上级部门/);
  await pickDepartment(page, parent.name);

  await saveForm(page);

  await expect(getVisibleText(page, `${parent.name} / ${department.name}`)).toBeVisible();
});

test('an empty department is deleted after a confirmation', async ({ page, server, openApp }) => {
  const department = await server.createDepartment();
  await openApp(server.admin);
  await openDepartmentMenu(page, department.name);

  await pressButton(page, '删除');
  await page.getByRole('alertdialog').getByRole('button', { name: '删除' }).click();

  await expect(getVisibleText(page, '没有找到相关部门')).toBeVisible();
});

function getFirstReorderHandle(page: Page) {
  return page.getByRole('button', { name: /^移动“/ }).first();
}

async function dragFirstRowToBottom(page: Page) {
  await getFirstReorderHandle(page).hover();
  await page.mouse.down();
  await page.mouse.move(340, 600, { steps: 10 });
  await page.mouse.up();
}

async function moveFirstRowWithMenu(page: Page) {
  await getFirstReorderHandle(page).click();
  await pressButton(page, '移到最后');
}

for (const [method, moveFirstRow] of [
  ['by dragging', dragFirstRowToBottom],
  ['from the menu', moveFirstRowWithMenu],
] as const) {
  test(`a rank order changed ${method} is saved`, async ({ page, server, openApp }) => {
    const department = await server.createDepartment();
    for (const title of ['科员', '科长', '副科长']) {
      await server.createPerson({ title, departmentId: department.id });
    }
    await openApp(server.admin);
    await openDepartmentMenu(page, department.name);
    await pressButton(page, '人员排序');

    await moveFirstRow(page);
    await saveForm(page);

    const members = (await fetchDirectory(server)).people.filter(({ departmentId }) => departmentId === department.id);
    expect(members.map(({ title }) => title)).toEqual(['科长', '副科长', '科员']);
  });
}
