import { test } from './fixtures';
import { openRosterImport, uploadRoster } from '../support/personnel';
import { getVisibleText, openPreview, openTab, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

const ROSTER_LINES = [
  '郑薇,19900000031,县财政局/预算股,预算股股长,否',
  '李志文,19900000021,县发展和改革局,投资股股长,否',
  '高雨晴,19900003001,县教育局,科员,否',
  '欧阳立群,19900003002,县数据局,局长,是',
  '白鹭,19900003003,县数据局/政务服务股,股长,否',
  '王建平,1990000004,县教育局,科员,否',
  '刘思远,19900003001,县教育局,科员,否',
  '杨帆,1.99E+10,县财政局,科员,否',
];
const CONFLICT_LINES = [
  '江海涛,19900000018,县政府办公室,值班室干事,借调',
  '曾敏,19900003005,预算股,科员,',
  '沈静宜,19900000003,县政府,副县长,',
  '陈致远,19900000002,县政府,副县长,',
];

test('roster import', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openRosterImport(page);
  await uploadRoster(page, [], '通讯录');
  await getVisibleText(page, t('errors.roster_header_not_found')).waitFor();
  await captureScreen('roster-file-error');

  await uploadRoster(page, ROSTER_LINES);
  await getVisibleText(page, t('personnel.problems.error.hint')).waitFor();
  await captureScreen('roster-preview');
  await pressButton(page, matchStart('personnel.roster.severalPeople', { name: '高雨晴' }));
  await captureScreen('roster-added-people');
  await pressButton(page, t('common.close'));
  await pressButton(page, matchStart('personnel.roster.severalPeople', { name: '郑薇' }));
  await captureScreen('roster-updated-people');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('personnel.import.submit', { count: 5 }));
  await captureScreen('roster-confirm');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, /王建平/);
  await captureScreen('roster-correction');
});

test('roster conflicts', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openRosterImport(page);
  await getVisibleText(page, t('personnel.prompt.requirements')).waitFor();
  await captureScreen('roster-start');

  await uploadRoster(page, CONFLICT_LINES, '姓名,手机号,部门,职务,备注');
  await getVisibleText(page, t('personnel.problems.conflict.hint')).waitFor();
  await captureScreen('roster-conflicts');
  await pressButton(page, /江海涛/);
  await captureScreen('roster-conflict-decision');
});

test('devices', async ({ page, server, captureScreen, captureQueryStates }) => {
  const phone = '19900000021';
  await server.signIn(phone);
  await server.advanceClock(60);
  await openPreview(page, server, await server.signIn(phone));
  await openTab(page, t('tabs.profile'));
  await pressButton(page, matchStart('personnel.devices.title'));
  await captureScreen('devices');
  await pressButton(page, matchStart('personnel.devices.signOutDevice'));
  await captureScreen('devices-sign-out');
  await pressButton(page, t('common.cancel'));
  await captureQueryStates('devices');
});
