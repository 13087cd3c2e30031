import {
  formatAgencyTime,
  getDayOffset,
  getInstantAtHour,
  getMonthEnd,
  getNextFullHour,
  getWeekDates,
  shiftIsoDate,
  shiftIsoMonth,
  toIsoDate,
} from '@/utils/dates';

test('the day changes at midnight in Beijing', () => {
  expect(['2027-01-10T15:59:59Z', '2027-01-10T16:00:00Z'].map(toIsoDate)).toEqual(['2027-01-10', '2027-01-11']);
});

test('the day offset counts calendar days in Beijing', () => {
  expect(getDayOffset('2027-01-10T16:01:00Z', '2027-01-10T15:59:00Z')).toBe(1);
});

test('a Sunday belongs to the week that started on the previous Monday', () => {
  expect(getWeekDates('2027-01-17')[0]).toBe('2027-01-11');
});

test('the month changes at midnight in Beijing', () => {
  expect(shiftIsoMonth('2027-01-31T16:00:00Z', 0)).toBe('2027-02');
});

test('the month before 31 March is February', () => {
  expect(shiftIsoMonth('2027-03-31', -1)).toBe('2027-02');
});

test('an instant is formatted in Beijing time', () => {
  expect(formatAgencyTime('2026-12-31T18:30:00Z', 'yyyy-MM-dd HH:mm')).toBe('2027-01-01 02:30');
});

test('the day after a late evening in Beijing is the next calendar day', () => {
  expect(shiftIsoDate('2027-01-10T23:59:00+08:00', 1)).toBe('2027-01-11');
});

test.each(['2027-01-11', '2027-01-11T00:00:00+08:00', '2027-01-11T23:59:00+08:00'])(
  'hour 9 of %s is 09:00 on that day in Beijing',
  (day) => {
    expect(getInstantAtHour(day, 9)).toEqual(new Date('2027-01-11T09:00:00+08:00'));
  },
);

test('the full hour after 23:10 is midnight', () => {
  expect(getNextFullHour('2027-01-11T23:10:00+08:00')).toEqual(new Date('2027-01-12T00:00:00+08:00'));
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});
