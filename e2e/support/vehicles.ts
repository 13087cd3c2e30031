import type { Page } from '@playwright/test';

import type { VehicleRequestCreate } from '@/services/api/generated';
import { shiftIsoDate } from '@/utils/dates';

import { test as base } from './fixtures';
import { pickDateTime, pressButton } from './preview';
import type { TestServer } from './testServer';
import { matchStart, t } from './translations';

/** Return a Beijing time two days from now as `yyyy-MM-ddTHH:mm`. */
export function getFutureLocalTime(time: string) {
  return `${shiftIsoDate(Date.now(), 2)}T${time}`;
}

export function getFuturePeriod(startTime: string, endTime: string) {
  return { startAt: `${getFutureLocalTime(startTime)}+08:00`, endAt: `${getFutureLocalTime(endTime)}+08:00` };
}

export function getStartedPeriod() {
  return { startAt: new Date().toISOString(), endAt: `${getFutureLocalTime('08:00')}+08:00` };
}

/** Create a manager and a requester, and return the functions that arrange their vehicles and requests. */
export async function createVehicleScenario(server: TestServer) {
  const manager = await server.createAccount({ roles: ['affairsManager'] });
  const requester = await server.createAccount();

  /** Add a vehicle and a driver. `body` assigns both to a request. */
  async function createAssignment() {
    const driver = await server.createAccount();
    const plate = `溪A·${driver.phone.slice(-4)}`;
    const vehicleId: string = (await manager.api.post('/vehicles', { plate, seats: 5 })).data.id;
    const driverId: string = (await manager.api.post('/drivers', { personId: driver.id })).data.id;
    return { driver, plate, body: { vehicleId, driverId } };
  }

  async function createRequest(fields?: Partial<VehicleRequestCreate>): Promise<{ id: string; destination: string }> {
    const destination = `石桥镇${server.generateSequenceNumber()}号`;
    const defaults = { ...getFuturePeriod('09:00', '11:00'), destination, passengers: 3, purpose: '安全生产检查' };
    return (await requester.api.post('/vehicle-requests', { ...defaults, ...fields })).data;
  }

  async function createApprovedRequest(fields?: Partial<VehicleRequestCreate>) {
    const assignment = await createAssignment();
    const request = await createRequest(fields);
    await manager.api.post(`/vehicle-requests/${request.id}/approve`, assignment.body);
    return { ...request, ...assignment };
  }

  async function fetchRequest({ id }: { id: string }) {
    return (await manager.api.get(`/vehicle-requests/${id}`)).data;
  }

  return { manager, requester, createAssignment, createRequest, createApprovedRequest, fetchRequest };
}

export const test = base.extend<{ scenario: Awaited<ReturnType<typeof createVehicleScenario>> }>({
  scenario: async ({ server }, provide) => provide(await createVehicleScenario(server)),
});

/** From Home, open the list behind the tile `tileLabel`, then the request. */
export async function openRequest(page: Page, tileLabel: string, { destination }: { destination: string }) {
  await pressButton(page, new RegExp(`^${tileLabel}`));
  await pressButton(page, new RegExp(`^${destination}`));
}

export async function selectAssignment(page: Page, { plate, driver }: { plate: string; driver: { name: string } }) {
  await page.getByRole('radio', { name: plate }).click();
  await page.getByRole('radio', { name: driver.name }).click();
}

/** From the requester's list, open the form and fill it with a request to 柳湾乡 from 09:00. */
export async function fillRequestForm(page: Page) {
  await pressButton(page, t('vehicles.form.title'));
  await pickDateTime(page, matchStart('vehicles.form.startAt'), getFutureLocalTime('09:00'));
  await page.getByLabel(t('vehicles.form.pickupLocation')).fill('机关大院东门');
  await page.getByLabel(t('vehicles.form.destination')).fill('柳湾乡');
  await page.getByLabel(t('vehicles.form.passengers')).fill('4');
  await page.getByLabel(t('vehicles.form.purpose')).fill('重点项目现场调研');
}

export async function submitReadings(page: Page, startKm: string, endKm: string) {
  await pressButton(page, t('vehicles.completion.action'));
  await page.getByLabel(t('vehicles.completion.startReading')).fill(startKm);
  await page.getByLabel(t('vehicles.completion.endReading')).fill(endKm);
  await pressButton(page, t('vehicles.completion.submit'));
}
