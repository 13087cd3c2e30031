import { buildEventRows } from '@/utils/eventRows';

test('a day of a log ends at midnight in Beijing', () => {
  const events = ['2027-01-11T16:05:00Z', '2027-01-11T16:00:00Z', '2027-01-11T15:59:59Z'].map((at) => ({ at }));

  expect(buildEventRows(events)).toMatchObject([
    { date: '2027-01-12', startsDay: true, endsDay: false },
    { date: '2027-01-12', startsDay: false, endsDay: true },
    { date: '2027-01-11', startsDay: true, endsDay: true },
  ]);
});
