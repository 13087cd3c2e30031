import { test } from './fixtures';
import { openPersonDetail, openPersonEditor } from '../support/directory';
import { openTab, pressButton, selectMenuAction } from '../support/preview';

test('directory without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('staff');
  await openTab(page, '通讯录');
  await captureQueryStates('directory');
  await openPersonDetail(page, '周卫东');
  await captureQueryStates('directory-person');
  await pressButton(page, /^部门/);
  await captureQueryStates('directory-department');
});

test('people administration without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /^人员管理/);
  await captureQueryStates('directory-admin-people');
});

test('person editor and handover without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await captureQueryStates('directory-admin-person-edit');
  await selectMenuAction(page, '岗位交接');
  await captureQueryStates('directory-handover');
});

test('department administration without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /^部门管理/);
  await captureQueryStates('directory-admin-departments');
});
