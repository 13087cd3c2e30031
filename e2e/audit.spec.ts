import { pickPerson } from './support/directory';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton, selectTab } from './support/preview';

const EVENT_ROW_PATTERN = /· \d\d:\d\d$/;

test('a role change shows the names of the roles before and after', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await server.admin.api.patch(`/people/${person.id}`, { roles: ['affairsManager'] });
  await openApp(server.admin);
  await pressButton(page, /^操作日志/);

  await pressButton(page, new RegExp(`^修改${person.name}的资料`));

  await expect(getVisibleText(page, /^工作人员 → 工作人员、后勤管理员$/)).toBeVisible();
});

test('the log is filtered by category and person', async ({ page, server, openApp }) => {
  const person = await server.createAccount();
  await openApp(server.admin);
  await pressButton(page, /^操作日志/);

  await selectTab(page, '登录');
  await pressButton(page, '全部人员');
  await pickPerson(page, person.name);

  await expect(page.getByRole('button', { name: EVENT_ROW_PATTERN })).toHaveText([new RegExp(`登录.*${person.name}`)]);
});

test('the person filter offers a deactivated person', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await server.admin.api.post(`/people/${person.id}/deactivate`);
  await openApp(server.admin);
  await pressButton(page, /^操作日志/);

  await pressButton(page, '全部人员');
  await pickPerson(page, person.name);

  await expect(page.getByRole('button', { name: EVENT_ROW_PATTERN })).toHaveText([/停用/, /添加人员/]);
});
