import { test } from './fixtures';
import { openDepartmentMenu, openPersonDetail, openPersonEditor, pickPerson, searchPeople } from '../support/directory';
import { openRoutingForm } from '../support/documents';
import { disconnect } from '../support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';

test('directory', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openTab(page, '通讯录');
  await captureScreen('directory-list');
  await pressButton(page, /^县政府办公室/);
  await pressButton(page, /^县机关事务中心/);
  await page.mouse.wheel(0, 1100);
  await pressButton(page, /^车队/);
  await captureScreen('directory-sub-department');
  await searchPeople(page, '财政 报销');
  await captureScreen('directory-search-duties');
  await searchPeople(page, '诸葛');
  await captureScreen('directory-search-empty');
  await disconnect(page);
  await searchPeople(page, 'zw');
  await captureScreen('directory-search-offline');
});

test('person detail', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openPersonDetail(page, '周卫东');
  await captureScreen('directory-person');
  await pressButton(page, /^信息有误/);
  await captureScreen('directory-person-help');
  await pressButton(page, '关闭');
  await pressButton(page, /^部门/);
  await captureScreen('directory-department');
});

test('people administration', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /^人员管理/);
  await captureScreen('directory-admin-people');
  await selectTab(page, '管理员');
  await captureScreen('directory-admin-roles');
  await selectTab(page, '已停用');
  await captureScreen('directory-admin-deactivated');
  await pressButton(page, '添加人员');
  await page.getByRole('textbox', { name: '手机号码' }).fill('1990000');
  await pressButton(page, '保存');
  await captureScreen('directory-admin-person-create');
});

test('person editor', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await captureScreen('directory-admin-person-edit');
  await page.getByRole('switch', { name: '后勤管理员' }).scrollIntoViewIfNeeded();
  await captureScreen('directory-admin-person-roles');
  await pressButton(page, '更多操作');
  await captureScreen('directory-admin-person-menu');
  await pressButton(page, /^停用/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('directory-admin-deactivate');
  await pressButton(page, '取消');
  await page.getByRole('textbox', { name: '姓名' }).fill('高明远');
  await pressButton(page, '保存');
  await captureScreen('directory-admin-name-change');
  await pressButton(page, /^换人了/);
  await getVisibleText(page, '一并移交').waitFor();
  await captureScreen('directory-handover-new');
});

test('handover', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '陈致远');
  await selectMenuAction(page, '岗位交接');
  await pressButton(page, '选择接任人');
  await captureScreen('directory-picker');
  await pickPerson(page, '沈静宜');
  await captureScreen('directory-handover-existing');
  await pressButton(page, '办理交接');
  await captureScreen('directory-handover-confirm');
});

test('department administration', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /^部门管理/);
  await captureScreen('directory-admin-departments');
  await pressButton(page, '部门排序');
  await captureScreen('directory-admin-department-order');
  await pressButton(page, '关闭');
  await pressButton(page, /^预算股/);
  await captureScreen('directory-admin-department-menu');
  await pressButton(page, '改名或移动');
  await page.getByRole('textbox', { name: '部门名称' }).waitFor();
  await captureScreen('directory-admin-department-form');
  await pressButton(page, /^上级部门/);
  await captureScreen('directory-admin-department-picker');
});

test('rank order', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDepartmentMenu(page, '县政府办公室');
  await pressButton(page, '人员排序');
  await pressButton(page, '移动第 2 项');
  await captureScreen('directory-admin-rank-order');
});

test('person picker', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openRoutingForm(page);
  await selectTab(page, '传阅');
  await pressButton(page, '从通讯录添加');
  await page.getByRole('checkbox', { name: '选择县政府', exact: true }).click();
  await page.getByRole('checkbox', { name: '周卫东' }).click();
  await captureScreen('directory-picker-departments');
  await selectTab(page, '仅领导');
  await captureScreen('directory-picker-leaders');
  await selectTab(page, '已选');
  await captureScreen('directory-picker-selected');
});
