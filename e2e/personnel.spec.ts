import type { Page } from '@playwright/test';

import type { DirectoryResponse } from '@/services/api/generated';

import { expect, test } from './support/fixtures';
import { disconnect } from './support/offline';
import { openRosterImport, uploadRoster } from './support/personnel';
import { getDownloadName, getVisibleText, openTab, pressButton } from './support/preview';
import type { TestServer } from './support/testServer';

async function submitImport(page: Page) {
  await pressButton(page, /^导入 \d+ 人$/);
  await pressButton(page, '导入');
  await getVisibleText(page, /^已新增/).waitFor();
}

async function findPerson(server: TestServer, phone: string) {
  const { data } = await server.admin.api.get<DirectoryResponse>('/directory');
  return data.people.find((person) => person.phone === phone);
}

test.describe('roster import', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await openApp(server.admin);
    await openRosterImport(page);
  });

  test('a new person is added to a new department', async ({ page, server }) => {
    const phone = server.generatePhone();
    await uploadRoster(page, [`江海涛,${phone},县水利局/河道股,股长,否`]);

    await submitImport(page);

    expect(await findPerson(server, phone)).toMatchObject({ name: '江海涛', departmentName: '河道股' });
  });

  test('the preview shows how a person changes', async ({ page, server }) => {
    const { name, phone, departmentName } = await server.createPerson({ title: '科员' });

    await uploadRoster(page, [`${name},${phone},${departmentName},股长,否`]);

    await expect(getVisibleText(page, '职务：科员 → 股长')).toBeVisible();
  });

  test('the preview reports departments that were filled from the row above', async ({ page, server }) => {
    const lines = ['县气象局', '', ''].map(
      (department, index) => `职员${index},${server.generatePhone()},${department},,`,
    );

    await uploadRoster(page, lines);

    await expect(getVisibleText(page, '有 2 行未填部门，已沿用上一行的部门')).toBeVisible();
  });

  test('an invalid correction is rejected beside its field', async ({ page }) => {
    await uploadRoster(page, ['方圆,1.99E+10,县民政局,科员,否']);
    await pressButton(page, /科学记数法/);

    await page.getByLabel('手机号码').fill('199');
    await pressButton(page, '保存');

    await expect(page.getByRole('alert')).toContainText('号码须为 11 位');
  });

  test('a corrected row is imported', async ({ page, server }) => {
    const phone = server.generatePhone();
    await uploadRoster(page, ['方圆,1.99E+10,县民政局,科员,否']);
    await pressButton(page, /科学记数法/);
    await page.getByLabel('手机号码').fill(phone);
    await pressButton(page, '保存');

    await submitImport(page);

    expect(await findPerson(server, phone)).toMatchObject({ name: '方圆' });
  });

  test('error rows are exported as a workbook', async ({ page }) => {
    await uploadRoster(page, ['方圆,123,县民政局,科员,否']);

    const fileName = await getDownloadName(page, () => pressButton(page, '导出错误行'));

    expect(fileName).toMatch(/\.xlsx$/);
  });

  test('a conflict marked as a correction renames the person', async ({ page, server }) => {
    const { id, phone, departmentName } = await server.createPerson();
    await uploadRoster(page, [`司马玥,${phone},${departmentName},,否`]);
    await pressButton(page, /该号码现在属于/);
    await page.getByRole('radio', { name: '同一人，更正姓名' }).click();
    await pressButton(page, '确定');

    await submitImport(page);

    expect(await findPerson(server, phone)).toMatchObject({ id, name: '司马玥' });
  });

  test('a handover opened from a conflict resolves it', async ({ page, server }) => {
    const { phone, departmentName } = await server.createPerson();
    await uploadRoster(page, [`司马玥,${phone},${departmentName},,否`]);
    await pressButton(page, /该号码现在属于/);
    await page.getByRole('radio', { name: '另一个人，接任此岗位' }).click();
    await pressButton(page, '去办理交接');

    await pressButton(page, '办理交接');
    await pressButton(page, '确认交接');

    await expect(getVisibleText(page, '1 人的资料没有变化')).toBeVisible();
  });

  test('a file without a header names the cause', async ({ page }) => {
    await uploadRoster(page, ['方圆,19900003002'], '通讯录');

    await expect(getVisibleText(page, '找不到表头')).toBeVisible();
  });

  test('an import without a connection keeps the preview', async ({ page, server }) => {
    await uploadRoster(page, [`方圆,${server.generatePhone()},县林业局,科员,否`]);
    await pressButton(page, '导入 1 人');
    await disconnect(page);

    await pressButton(page, '导入');

    await expect(getVisibleText(page, '需要联网')).toBeVisible();
    await expect(page.getByRole('button', { name: '导入 1 人' })).toBeEnabled();
  });
});

test.describe('devices', () => {
  test('a person signs out their other device', async ({ page, server, openApp }) => {
    const lostDevice = await server.createAccount();
    await server.advanceClock(60);
    await openApp(await server.signIn(lostDevice.phone));
    await openTab(page, '我的');
    await pressButton(page, /^登录设备/);

    await pressButton(page, '退出HUAWEI Mate 70');
    await pressButton(page, '退出');

    await expect(getVisibleText(page, '该设备已退出登录')).toBeVisible();
    await expect(lostDevice.api.get('/me')).rejects.toThrow('unauthenticated');
  });
});
