import { findPeriodError, getShiftedEnd } from '@/utils/vehicles/period';

const startAt = '2027-01-11T09:00Z';
const now = Date.parse('2027-01-11T10:00Z');

test.each([
  ['2027-01-11T09:00Z', 'endBeforeStart'],
  ['2027-01-11T10:00Z', 'ended'],
  ['2027-02-10T09:00Z', null],
  ['2027-02-10T09:01Z', 'tooLong'],
])('a period that ends at %s has the error %s', (endAt, expectedError) => {
  expect(findPeriodError({ startAt, endAt }, now)).toBe(expectedError);
});

test('a new start keeps the duration', () => {
  expect(getShiftedEnd({ startAt, endAt: '2027-01-11T14:30Z' }, '2027-01-12T08:00Z')).toBe('2027-01-12T13:30:00.000Z');
});

test('the first start gets a duration of two hours', () => {
  expect(getShiftedEnd({}, startAt)).toBe('2027-01-11T11:00:00.000Z');
});
