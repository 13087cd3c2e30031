import { getDayBlocks, getTimelineAxis } from '@/utils/vehicles/timeline';

const overnightRequest = { startAt: '2027-01-11T20:00+08:00', endAt: '2027-01-12T09:30+08:00', completedAt: null };

test.each([
  ['2027-01-10', []],
  ['2027-01-11', [{ startHour: 20, endHour: 24 }]],
  ['2027-01-12', [{ startHour: 0, endHour: 9.5 }]],
])('an overnight request is clipped to the Beijing day %s', (date, expectedBlocks) => {
  expect(getDayBlocks([overnightRequest], date)).toMatchObject(expectedBlocks);
});

test('an early completion shortens the block', () => {
  const request = { ...overnightRequest, completedAt: '2027-01-11T22:00+08:00' };

  expect(getDayBlocks([request], '2027-01-11')).toMatchObject([{ endHour: 22 }]);
});

test('a late completion does not lengthen the block', () => {
  const request = { ...overnightRequest, completedAt: '2027-01-12T18:00+08:00' };

  expect(getDayBlocks([request], '2027-01-12')).toMatchObject([{ endHour: 9.5 }]);
});

test.each([
  [[], [8, 10, 12, 14, 16, 18]],
  [[{ startHour: 7.5, endHour: 9 }], [6, 8, 10, 12, 14, 16, 18]],
  [[{ startHour: 0, endHour: 24 }], [0, 4, 8, 12, 16, 20, 24]],
])('the axis contains office hours and the blocks %j', (blocks, expectedHours) => {
  expect(getTimelineAxis(blocks).labelledHours).toEqual(expectedHours);
});
