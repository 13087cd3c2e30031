import { getDayOffset, getWeekDates, shiftIsoMonth, toIsoDate } from '@/utils/dates';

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
