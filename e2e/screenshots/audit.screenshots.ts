import { test } from './fixtures';
import { getVisibleText, pressButton, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('audit log', async ({ page, openDemo, captureScreen }) => {
  const admin = await openDemo('officeAdmin');
  const row = { name: '张伟', phone: '19900000041', title: '副局长', duties: '安全生产、防汛抗旱' };
  await admin?.api.post('/people/import', { rows: [row] });
  await admin?.api.get('/directory/export');

  await pressButton(page, matchStart('audit.title'));
  await captureScreen('audit-log');
  await pressButton(page, /^修改张伟的资料/);
  await captureScreen('audit-event');
  await pressButton(page, '只看与张伟有关的记录');
  await selectTab(page, t('directory.detail.sms'));
  await getVisibleText(page, t('audit.emptyTitle')).waitFor();
  await captureScreen('audit-empty');
});

test('audit log without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('audit.title'));
  await captureQueryStates('audit-log');
});
