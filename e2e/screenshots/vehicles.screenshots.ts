import { test } from './fixtures';
import { disconnect } from '../support/offline';
import { getVisibleText, pickDateTime, pressButton, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';
import {
  createVehicleScenario,
  fillRequestForm,
  getFutureLocalTime,
  getStartedPeriod,
  selectAssignment,
  submitReadings,
} from '../support/vehicles';

const EMPTY_SCREEN_TITLE_KEYS = {
  requests: 'vehicles.listTitles.requester',
  queue: 'vehicles.listTitles.manager',
  calendar: 'vehicles.calendar.title',
  fleet: 'vehicles.fleet.title',
  usage: 'vehicles.usage.title',
} as const;

test('vehicle requests of a staff member', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('staff');
  await pressButton(page, matchStart('vehicles.listTitles.requester'));
  await captureScreen('vehicles-requests');
  await captureQueryStates('vehicles-requests');
  await pressButton(page, /^市政府办公室/);
  await captureScreen('vehicles-detail-approved');
  await captureQueryStates('vehicles-detail-approved');
  await pressButton(page, t('vehicles.cancellation.action'));
  await captureScreen('vehicles-cancellation');
  await pressButton(page, t('vehicles.cancellation.keep'));
  await pressButton(page, t('common.back'));
  await selectTab(page, t('vehicles.tabs.closed'));
  await pressButton(page, /^市档案馆/);
  await captureScreen('vehicles-detail-completed');
  await pressButton(page, t('common.back'));
  await pressButton(page, /^县政务服务中心/);
  await captureScreen('vehicles-detail-rejected');
  await pressButton(page, t('vehicles.detail.requestAgain'));
  await pressButton(page, t('vehicles.form.submit'));
  await captureScreen('vehicles-form-invalid');
});

test('offline vehicle request', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await pressButton(page, matchStart('vehicles.listTitles.requester'));
  await fillRequestForm(page);
  await captureScreen('vehicles-form');
  await pickDateTime(page, matchStart('vehicles.form.endAt'), getFutureLocalTime('08:00'));
  await pressButton(page, t('vehicles.form.submit'));
  await captureScreen('vehicles-form-invalid-period');
  await pickDateTime(page, matchStart('vehicles.form.endAt'), getFutureLocalTime('11:00'));
  await disconnect(page);
  await page.getByLabel(t('vehicles.form.destination')).fill('柳湾乡高标准农田项目'.repeat(6));
  await pressButton(page, t('vehicles.form.submit'));
  await captureScreen('vehicles-requests-waiting');
  await pressButton(page, /^柳湾乡/);
  await captureScreen('vehicles-detail-waiting');
});

test('vehicle approval', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('vehicles.listTitles.manager'));
  await captureScreen('vehicles-queue');
  await captureQueryStates('vehicles-queue');
  await pressButton(page, /^石桥镇工业园/);
  await captureScreen('vehicles-approval-unselected');
  await selectAssignment(page, { plate: '溪A·0012', driver: { name: '马长顺' } });
  await captureScreen('vehicles-approval');
  await pressButton(page, t('vehicles.rejection.action'));
  await captureScreen('vehicles-rejection');
  await pressButton(page, t('vehicles.rejection.submit'));
  await captureScreen('vehicles-rejection-invalid');
});

test('vehicle calendar and usage', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('vehicles.calendar.title'));
  await captureScreen('vehicles-calendar');
  await captureQueryStates('vehicles-calendar');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('vehicles.usage.title'));
  await captureScreen('vehicles-usage');
  await captureQueryStates('vehicles-usage');
});

test('fleet', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await pressButton(page, matchStart('vehicles.fleet.title'));
  await captureScreen('vehicles-fleet');
  await captureQueryStates('vehicles-fleet');
  await pressButton(page, t('vehicles.fleet.vehicles.add'));
  await page.getByLabel(t('vehicles.fleet.vehicles.plate')).fill('溪A0012');
  await page.getByLabel(t('vehicles.fleet.vehicles.seats')).fill('4');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('errors.duplicate_plate')).waitFor();
  await captureScreen('vehicles-fleet-vehicle-form');
  await page.getByLabel(t('vehicles.fleet.vehicles.plate')).fill('溪A·0021');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('common.saved')).waitFor();
  await captureScreen('vehicles-fleet-saved');
  await selectTab(page, t('vehicles.fleet.drivers.title'));
  await pressButton(page, /^马长顺/);
  await captureScreen('vehicles-fleet-menu');
  await pressButton(page, t('common.edit'));
  await page.getByLabel(t('vehicles.fleet.drivers.note')).waitFor();
  await captureScreen('vehicles-fleet-driver-form');
  await pressButton(page, t('common.close'));
  await pressButton(page, /^马长顺/);
  await pressButton(page, matchStart('vehicles.fleet.retire'));
  await getVisibleText(page, matchStart('vehicles.fleet.cannotRetire')).waitFor();
  await captureScreen('vehicles-fleet-reservations');
  await pressButton(page, /^省财政厅/);
  await captureScreen('vehicles-reassignment');
  await captureQueryStates('vehicles-reassignment');
});

test('assignments of a driver', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('driver');
  await pressButton(page, matchStart('vehicles.listTitles.driver'));
  await captureScreen('vehicles-driver');
  await captureQueryStates('vehicles-driver');
  await pressButton(page, /^省财政厅/);
  await captureScreen('vehicles-driver-detail');
});

test.describe('in a new installation', () => {
  test.use({ hasDemoData: false });

  // The demo agency has a request in progress only during office hours.
  test('first vehicle and its request in progress', async ({ page, server, openApp, captureScreen }) => {
    const scenario = await createVehicleScenario(server);
    await openApp(scenario.manager);
    for (const [screenName, titleKey] of Object.entries(EMPTY_SCREEN_TITLE_KEYS)) {
      await pressButton(page, matchStart(titleKey));
      await captureScreen(`vehicles-${screenName}-empty`);
      await pressButton(page, t('common.back'));
    }

    await scenario.createApprovedRequest(getStartedPeriod());
    await openApp(scenario.manager);
    await pressButton(page, matchStart('vehicles.calendar.title'));
    await captureScreen('vehicles-calendar-overnight');
    await pressButton(page, /安全生产检查/);
    await captureScreen('vehicles-detail-in-progress');
    await submitReadings(page, '48210', '4826');
    await captureScreen('vehicles-completion-invalid');
    await page.getByLabel(t('vehicles.completion.endReading')).fill('48262');
    await captureScreen('vehicles-completion');
    await pressButton(page, t('vehicles.completion.submit'));
    await pressButton(page, t('vehicles.correction.action'));
    await captureScreen('vehicles-correction');
  });
});
