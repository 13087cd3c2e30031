import { test } from './fixtures';
import { openDepartmentMenu, openPersonDetail, openPersonEditor, pickPerson, searchPeople } from '../support/directory';
import { openRoutingForm } from '../support/documents';
import { disconnect } from '../support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('directory', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openTab(page, t('tabs.directory'));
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
  await pressButton(page, t('directory.detail.reportMistake'));
  await captureScreen('directory-person-help');
  await pressButton(page, t('common.close'));
  await pressButton(page, matchStart('directory.fields.department'));
  await captureScreen('directory-department');
});

test('people administration', async ({ page, server, openDemo, captureScreen }) => {
  const admin = await openDemo('officeAdmin');
  const { id } = await server.createPerson({ name: '周厚德', departmentId: admin?.departmentId ?? undefined });
  await server.admin.api.post(`/people/${id}/deactivate`);
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await captureScreen('directory-admin-people');
  await selectTab(page, t('directory.filters.admins.tab'));
  await captureScreen('directory-admin-roles');
  await selectTab(page, t('directory.filters.deactivated.tab'));
  await captureScreen('directory-admin-deactivated');
  await pressButton(page, t('directory.personForm.createTitle'));
  await page.getByRole('textbox', { name: t('directory.fields.phone') }).fill('1990000');
  await pressButton(page, t('common.save'));
  await captureScreen('directory-admin-person-create');
});

test('person editor', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await captureScreen('directory-admin-person-edit');
  await page.getByRole('switch', { name: t('roles.affairsManager') }).scrollIntoViewIfNeeded();
  await captureScreen('directory-admin-person-roles');
  await pressButton(page, t('common.more'));
  await captureScreen('directory-admin-person-menu');
  await pressButton(page, matchStart('directory.account.deactivate.label'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('directory-admin-deactivate');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('textbox', { name: t('directory.fields.name') }).fill('高明远');
  await pressButton(page, t('common.save'));
  await captureScreen('directory-admin-name-change');
  await pressButton(page, matchStart('directory.nameChange.successor'));
  await getVisibleText(page, t('directory.handover.options')).waitFor();
  await captureScreen('directory-handover-new');
});

test('number change', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '何建华');
  await page.getByRole('textbox', { name: t('directory.fields.phone') }).fill('19900000010');
  await pressButton(page, t('common.save'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('directory-admin-phone-change');
  await pressButton(page, t('directory.phoneChange.confirm'));
  await getVisibleText(page, t('errors.duplicate_phone', { name: '周卫东' })).waitFor();
  await captureScreen('directory-admin-duplicate-phone');
  await selectMenuAction(page, t('directory.account.signOut.label'));
  await captureScreen('directory-admin-sign-out');
});

test('deactivated person', async ({ page, server, openDemo, captureScreen }) => {
  const admin = await openDemo('officeAdmin');
  const { name } = await server.createPerson({
    name: '钱守正',
    title: '副主任',
    departmentId: admin?.departmentId ?? undefined,
  });
  await openPersonDetail(page, name);
  await pressButton(page, t('common.edit'));
  await selectMenuAction(page, t('directory.account.deactivate.label'));
  await pressButton(page, t('directory.account.deactivate.confirm'));
  await getVisibleText(page, t('directory.account.deactivate.done', { name })).waitFor();
  await captureScreen('directory-admin-person-deactivated');
  await selectMenuAction(page, t('directory.account.reactivate.label'));
  await captureScreen('directory-admin-reactivate');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await captureScreen('directory-person-absent');
});

test('handover', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openPersonEditor(page, '陈致远');
  await selectMenuAction(page, t('directory.handover.title'));
  await pressButton(page, t('directory.handover.selectSuccessor'));
  await captureScreen('directory-picker');
  await pickPerson(page, '沈静宜');
  await captureScreen('directory-handover-existing');
  await pressButton(page, t('directory.handover.submit'));
  await captureScreen('directory-handover-confirm');
});

test('department administration', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('directory.departmentAdmin.title'));
  await captureScreen('directory-admin-departments');
  await pressButton(page, t('directory.departmentAdmin.order'));
  await captureScreen('directory-admin-department-order');
  await pressButton(page, t('common.close'));
  await pressButton(page, /^预算股/);
  await captureScreen('directory-admin-department-menu');
  await pressButton(page, t('directory.departmentAdmin.edit'));
  await page.getByRole('textbox', { name: t('directory.departmentAdmin.name') }).waitFor();
  await captureScreen('directory-admin-department-form');
  await pressButton(page, matchStart('directory.departmentAdmin.parent'));
  await captureScreen('directory-admin-department-picker');
  await page.getByRole('dialog').getByRole('searchbox').fill('海关');
  await captureScreen('directory-admin-department-search-empty');
});

test('duplicate department name', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDepartmentMenu(page, '县教育局');
  await pressButton(page, t('directory.departmentAdmin.edit'));
  await page.getByRole('textbox', { name: t('directory.departmentAdmin.name') }).fill('县财政局');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('errors.duplicate_department_name', { name: '县财政局' })).waitFor();
  await captureScreen('directory-admin-department-duplicate');
});

test('department creation and deletion', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDepartmentMenu(page, '县教育局');
  await pressButton(page, t('directory.departmentAdmin.addChild'));
  await page.getByRole('textbox', { name: t('directory.departmentAdmin.name') }).fill('督导室');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('common.saved')).waitFor();
  await captureScreen('directory-admin-department-saved');
  await pressButton(page, /督导室/);
  await pressButton(page, t('common.delete'));
  await captureScreen('directory-admin-department-delete');
});

test('rank order', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDepartmentMenu(page, '县政府办公室');
  await pressButton(page, t('directory.departmentAdmin.orderPeople'));
  await pressButton(page, t('common.reorder.handle', { name: '林晓雯' }));
  await captureScreen('directory-admin-rank-order');
});

test('person picker', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openRoutingForm(page);
  await selectTab(page, t('documents.modes.read'));
  await pressButton(page, t('documents.form.addRecipients'));
  await page
    .getByRole('checkbox', { name: t('directory.picker.selectDepartment', { name: '县政府' }), exact: true })
    .click();
  await page.getByRole('checkbox', { name: '周卫东' }).click();
  await captureScreen('directory-picker-departments');
  await selectTab(page, t('directory.filters.leaders.tab'));
  await captureScreen('directory-picker-leaders');
  await selectTab(page, t('directory.filters.selected.tab', { count: 3 }));
  await captureScreen('directory-picker-selected');
});
