import { getRequestStatus } from '@/utils/vehicles/requestStatus';

const period = { startAt: '2027-01-11T09:00Z', endAt: '2027-01-11T11:00Z' };

test.each([
  ['pending', '10:00', 'pending'],
  ['pending', '11:00', 'expired'],
  ['approved', '08:59', 'approved'],
  ['approved', '09:00', 'inProgress'],
  ['approved', '11:00', 'awaitingReadings'],
  ['cancelled', '10:00', 'cancelled'],
] as const)('state %s at %s has the status %s', (state, time, expectedStatus) => {
  expect(getRequestStatus({ ...period, state }, Date.parse(`2027-01-11T${time}Z`))).toBe(expectedStatus);
});
