import { maxLengths } from '@/services/api/generated/limits.gen';
import { shiftIsoDate, toIsoDate } from '@/utils/dates';

import { test } from './fixtures';
import { createDoor, decodePassCode, getReaderUrl, scanAtReader } from '../support/access';
import { publishLunch } from '../support/dining';
import { pickPerson } from '../support/directory';
import { pressButton, selectTab } from '../support/preview';
import type { Account } from '../support/testServer';
import { matchStart, t } from '../support/translations';
import { getStartedPeriod } from '../support/vehicles';

test.use({ hasDemoData: false });

let manager: Account;

test.beforeEach(async ({ server }) => {
  const department = await server.createDepartment(''.padEnd(maxLengths.DepartmentCreate.name, '机关事务服务中心'));
  manager = await server.createAccount({
    name: ''.padEnd(maxLengths.PersonCreate.name, '阿依古丽·买买提'),
    title: ''.padEnd(maxLengths.PersonCreate.title, '党组成员、副主任'),
    departmentId: department.id,
    roles: ['affairsManager'],
  });
});

test('vehicles with the longest texts', async ({ page, openApp, captureScreen }) => {
  const plate = ''.padEnd(maxLengths.VehicleCreate.plate, '溪A·0012应急保障车');
  const note = ''.padEnd(maxLengths.DriverCreate.note, '车队队长，准驾大型客车');
  const requestFields = {
    ...getStartedPeriod(),
    pickupLocation: ''.padEnd(maxLengths.VehicleRequestCreate.pickupLocation, '机关大院东门'),
    destination: ''.padEnd(maxLengths.VehicleRequestCreate.destination, '柳湾乡高标准农田项目'),
    purpose: ''.padEnd(maxLengths.VehicleRequestCreate.purpose, '重点项目现场调研'),
    passengers: 60,
  };
  const { data: vehicle } = await manager.api.post('/vehicles', { plate, seats: 60 });
  const { data: driver } = await manager.api.post('/drivers', { personId: manager.id, note });
  const { data: request } = await manager.api.post('/vehicle-requests', requestFields);
  await manager.api.post(`/vehicle-requests/${request.id}/approve`, { vehicleId: vehicle.id, driverId: driver.id });
  await manager.api.post('/vehicle-requests', requestFields);
  await openApp(manager);

  await pressButton(page, matchStart('vehicles.calendar.title'));
  await captureScreen('vehicles-calendar-long');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('vehicles.fleet.title'));
  await selectTab(page, t('vehicles.fleet.drivers.title'));
  await captureScreen('vehicles-fleet-long');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('vehicles.listTitles.manager'));
  await pressButton(page, /^柳湾乡/);
  await captureScreen('vehicles-approval-long');
  // A scroll offset that reaches the choices on the narrowest screen reaches them on every screen.
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await captureScreen('vehicles-approval-choices-long');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('vehicles.tabs.approved'));
  await captureScreen('vehicles-queue-long');
});

test('dining with the longest texts', async ({ page, openApp, captureScreen }) => {
  const lunch = await publishLunch(manager, {
    date: toIsoDate(Date.now()),
    items: Array(20).fill(''.padEnd(30, '农家小炒黄牛肉')),
    cutoffAt: `${shiftIsoDate(Date.now(), 2)}T09:00:00+08:00`,
  });
  await manager.api.put(`/menus/${lunch.id}/booking`, { state: 'booked' });
  await openApp(manager);

  await pressButton(page, matchStart('dining.title'));
  await captureScreen('dining-menu-long');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('dining.counts.title'));
  await captureScreen('dining-counts-long');
  await pressButton(page, t('dining.counts.showDiners'));
  await captureScreen('dining-diners-long');
});

test('door access with the longest texts', async ({ page, server, openApp, captureScreen }) => {
  const door = await createDoor(manager, ''.padEnd(maxLengths.DoorFields.name, '机关大院一号办公楼'), [manager]);
  await openApp(manager);
  await pressButton(page, matchStart('access.pass.title'));
  await scanAtReader(getReaderUrl(server, door), await decodePassCode(page));
  await pressButton(page, t('common.back'));

  await pressButton(page, matchStart('access.pass.title'));
  await captureScreen('access-pass-long');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('access.log.title'));
  await pressButton(page, t('access.log.allDoors'));
  await page.getByRole('radio', { name: door.name }).click();
  await pressButton(page, t('common.filters.allPeople'));
  await pickPerson(page, manager.name);
  await captureScreen('access-log-long');
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('access.doors.title'));
  await pressButton(page, /^机关大院/);
  await captureScreen('access-door-long');
});
