import { test } from './fixtures';
import { openPersonDetail, openPersonEditor } from '../support/directory';
import { openTab, pressButton, selectMenuAction } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('query states of the directory', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('staff');
  await openTab(page, t('tabs.directory'));
  await captureQueryStates('directory');
  await openPersonDetail(page, '周卫东');
  await captureQueryStates('directory-person');
  await pressButton(page, matchStart('directory.fields.department'));
  await captureQueryStates('directory-department');
});

test('query states of the people administration', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await captureQueryStates('directory-admin-people');
});

test('query states of the person editor and handover', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await captureQueryStates('directory-admin-person-edit');
  await selectMenuAction(page, t('directory.handover.title'));
  await captureQueryStates('directory-handover');
});

test('query states of the department administration', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('directory.departmentAdmin.title'));
  await captureQueryStates('directory-admin-departments');
});
