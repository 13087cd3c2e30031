/** The emptiest directory, and the longest text that its limits allow. */
import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { openPersonEditor, searchPeople } from '../support/directory';
import { openRosterImport, uploadRoster } from '../support/personnel';
import { getVisibleText, openTab, pressButton, selectTab } from '../support/preview';
import type { TestServer } from '../support/testServer';
import { matchStart, t } from '../support/translations';

const limits = maxLengths.PersonCreate;
const LONG_NAME = ''.padEnd(limits.name, '阿卜杜热合曼·买买提');
const LONG_TITLE = ''.padEnd(limits.title, '党组副书记、常务副主任兼');
const LONG_DEPARTMENT_NAME = ''.padEnd(maxLengths.DepartmentCreate.name, '全面深化改革和优化营商环境委员会办公室');

test.use({ hasDemoData: false });

async function createLongTextAdmin(server: TestServer) {
  const parent = await server.createDepartment(LONG_DEPARTMENT_NAME);
  const department = await server.createDepartment(LONG_DEPARTMENT_NAME, parent.id);
  await server.createPerson({ name: '方圆', title: LONG_TITLE, departmentId: department.id });
  return server.createAccount({
    name: LONG_NAME,
    title: LONG_TITLE,
    departmentId: department.id,
    officePhone: ''.padEnd(limits.officePhone, '0000-5550100/'),
    duties: ''.padEnd(limits.duties, '收发文、印章管理、会务保障、'),
    isLeader: true,
    roles: ['officeAdmin', 'affairsManager'],
  });
}

test('new installation', async ({ page, server, openApp, captureScreen }) => {
  await openApp(server.admin);
  await pressButton(page, matchStart('directory.departmentAdmin.title'));
  await captureScreen('directory-admin-departments-empty');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await captureScreen('directory-admin-people-first-run');
  await selectTab(page, t('directory.filters.deactivated.tab'));
  await captureScreen('directory-admin-deactivated-empty');
});

test('longest text in the directory', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await createLongTextAdmin(server));
  await openTab(page, t('tabs.directory'));
  await captureScreen('long/directory-list');
  await searchPeople(page, 'rehe');
  await captureScreen('long/directory-search');
  await pressButton(page, /^阿/);
  await captureScreen('long/directory-person');
});

test('longest text in a handover', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await createLongTextAdmin(server));
  await openPersonEditor(page, LONG_NAME);
  await pressButton(page, t('common.more'));
  await captureScreen('long/directory-admin-person-menu');
  await pressButton(page, matchStart('directory.handover.title'));
  await captureScreen('long/directory-handover');
});

test('longest text in a roster and in the audit log', async ({ page, server, openApp, captureScreen }) => {
  const admin = await createLongTextAdmin(server);
  await openApp(admin);
  await openRosterImport(page);
  await uploadRoster(page, [`${LONG_NAME.slice(1)},${admin.phone},${LONG_DEPARTMENT_NAME},${LONG_TITLE},是`]);
  await getVisibleText(page, t('personnel.problems.conflict.hint')).waitFor();
  await captureScreen('long/roster-conflicts');
  await pressButton(page, matchStart('personnel.roster.row', { rowNumber: 2 }));
  await captureScreen('long/roster-conflict-decision');

  await openApp(admin);
  await pressButton(page, matchStart('audit.title'));
  await pressButton(page, matchStart('audit.actions.person_created', { subject: LONG_NAME }));
  await captureScreen('long/audit-event');
  await pressButton(page, t('audit.showEntityEvents', { name: LONG_NAME }));
  await captureScreen('long/audit-log');
});
