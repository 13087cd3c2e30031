import { getRetryDelayMs, isRetryableRejection } from '@/services/offline/retryPolicy';

const NOW = '2027-01-12T00:30:00+08:00';

test.each([
  { menuDate: '2027-01-11', isRetryable: false },
  { menuDate: '2027-01-12', isRetryable: true },
  { menuDate: '2027-01-13', isRetryable: true },
  { menuDate: undefined, isRetryable: false },
])('cutoff_passed with menuDate=$menuDate has isRetryable=$isRetryable', ({ menuDate, isRetryable }) => {
  const failure = { code: 'cutoff_passed', details: { menuDate } } as const;

  expect(isRetryableRejection('setMealBooking', failure, NOW)).toBe(isRetryable);
});

test.each([
  ['cancelVehicleRequest', 'forbidden'],
  ['completeVehicleRequest', 'vehicle_request_not_started'],
  ['sendDocument', 'person_inactive'],
  ['sendDocument', 'storage_full'],
] as const)('%s can be retried after %s', (actionType, code) => {
  expect(isRetryableRejection(actionType, { code }, NOW)).toBe(true);
});

test.each([
  ['markStepRead', 'forbidden'],
  ['markStepRead', 'document_withdrawn'],
  ['respondToMeeting', 'meeting_started'],
  ['sendDocument', 'attachment_missing'],
  ['setMealBooking', 'not_found'],
] as const)('%s cannot be retried after %s', (actionType, code) => {
  expect(isRetryableRejection(actionType, { code }, NOW)).toBe(false);
});

test('the retry delay doubles up to one minute', () => {
  expect([0, 1, 2, 5, 100].map(getRetryDelayMs)).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});
