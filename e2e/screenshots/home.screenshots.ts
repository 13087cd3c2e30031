import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { getVisibleText, openTab, pressButton } from '../support/preview';
import { matchStart, t } from '../support/translations';

for (const role of ['leader', 'driver'] as const) {
  test(`Home of ${role}`, async ({ page, openDemo, captureScreen }) => {
    await openDemo(role);
    await getVisibleText(page, t('home.shortcuts')).waitFor();
    await captureScreen(`home-${role}`);
  });
}

for (const role of ['officeAdmin', 'affairsManager'] as const) {
  test(`Home of ${role}`, async ({ page, openDemo, captureScreen }) => {
    await openDemo(role);
    // Home is tallest on the smallest screen, so this scroll position is its end in every variant.
    await page.setViewportSize({ width: 320, height: 640 });
    await getVisibleText(page, t('home.shortcuts')).hover();
    await page.mouse.wheel(0, 2000);
    await captureScreen(`home-${role}-end`);
  });
}

test.describe('in a new installation', () => {
  test.use({ hasDemoData: false });

  test('first run', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await getVisibleText(page, t('home.setup.departments.title')).waitFor();
    await captureScreen('home-first-run');
  });

  test('the longest names', async ({ page, server, openApp, captureScreen }) => {
    const agencyName = ''.padEnd(maxLengths.AgencySettingsUpdate.name, '云溪土家族苗族自治县人民政府');
    await server.admin.api.patch('/agency/settings', { name: agencyName, supportPhone: '0571-88886666-123456' });
    const department = await server.createDepartment(
      ''.padEnd(maxLengths.DepartmentCreate.name, '县人力资源和社会保障局'),
    );
    const account = await server.createAccount({
      name: ''.padEnd(maxLengths.PersonCreate.name, '阿卜杜热合曼·买买提'),
      title: ''.padEnd(maxLengths.PersonCreate.title, '党组副书记兼常务副局长'),
      departmentId: department.id,
      isLeader: true,
      roles: ['staff', 'officeAdmin', 'affairsManager'],
    });
    await openApp(account);
    await getVisibleText(page, t('home.shortcuts')).waitFor();
    await captureScreen('home-longest');
    await openTab(page, t('tabs.profile'));
    await captureScreen('profile-longest');
    await openApp();
    await getVisibleText(page, agencyName).waitFor();
    await captureScreen('auth-longest');
  });
});

test('profile', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.profile'));
  await captureScreen('profile');
  await pressButton(page, matchStart('profile.appearance'));
  await captureScreen('profile-appearance');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('profile.signOut'));
  await captureScreen('profile-sign-out');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, matchStart('profile.about'));
  await captureScreen('profile-about');
});

test('Home without data', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('affairsManager');
  await getVisibleText(page, t('home.shortcuts')).waitFor();
  await captureQueryStates('home');
});
