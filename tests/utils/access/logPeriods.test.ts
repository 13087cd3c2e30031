import { findPeriod, getDayRange, getPeriodRange, LOG_PERIODS } from '@/utils/access/logPeriods';

// It is still March 30 in UTC.
const now = '2027-03-31T06:00+08:00';

test.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
] as const)('the period %s runs from %s to %s', (period, startDate, endDate) => {
  expect(getPeriodRange(period, now)).toEqual({ startDate, endDate });
});

test.each(LOG_PERIODS)('the period %s is found from its range', (period) => {
  expect(findPeriod(getPeriodRange(period, now), now)).toBe(period);
});

test('the first day of a month matches no period', () => {
  expect(findPeriod(getDayRange('2027-03-01'), now)).toBeUndefined();
});
