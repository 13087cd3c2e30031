import { test } from './fixtures';
import { searchPeople } from '../support/directory';
import { getVisibleText, pressButton, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('audit log', async ({ page, openDemo, captureScreen }) => {
  const admin = await openDemo('officeAdmin');
  const row = { name: '张伟', phone: '19900000041', title: '副局长', duties: '安全生产、防汛抗旱' };
  await admin?.api.post('/people/import', { rows: [row] });
  await admin?.api.get('/directory/export');

  await pressButton(page, matchStart('audit.title'));
  await captureScreen('audit-log');
  await pressButton(page, matchStart('audit.actions.person_updated', { subject: row.name }));
  await captureScreen('audit-event');
  await pressButton(page, t('audit.showEntityEvents', { name: row.name }));
  await selectTab(page, t('audit.categories.sms'));
  await getVisibleText(page, t('audit.emptyTitle')).waitFor();
  await captureScreen('audit-empty');
  await pressButton(page, t('common.filters.allDates'));
  await captureScreen('audit-date-filter');
});

test('person filter of a log', async ({ page, server, openDemo, captureScreen }) => {
  const admin = await openDemo('officeAdmin');
  const { id } = await server.createPerson({
    name: '周厚德',
    title: '副主任',
    departmentId: admin?.departmentId ?? undefined,
  });
  await server.admin.api.post(`/people/${id}/deactivate`);

  await pressButton(page, matchStart('audit.title'));
  await pressButton(page, t('common.filters.allPeople'));
  await searchPeople(page, '周');
  await captureScreen('audit-person-filter');
});

test('query states', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('audit.title'));
  await captureQueryStates('audit-log');
});
