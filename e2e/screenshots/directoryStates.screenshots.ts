import { test } from './fixtures';
import { openPersonDetail, openPersonEditor } from '../support/directory';
import { openTab, pressButton, selectMenuAction } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('directory without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('staff');
  await openTab(page, t('tabs.directory'));
  await captureQueryStates('directory');
  await openPersonDetail(page, '周卫东');
  await captureQueryStates('directory-person');
  await pressButton(page, matchStart('directory.fields.department'));
  await captureQueryStates('directory-department');
});

test('people administration without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await captureQueryStates('directory-admin-people');
});

test('person editor and handover without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await captureQueryStates('directory-admin-person-edit');
  await selectMenuAction(page, t('directory.handover.title'));
  await captureQueryStates('directory-handover');
});

test('department administration without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('directory.departmentAdmin.title'));
  await captureQueryStates('directory-admin-departments');
});
