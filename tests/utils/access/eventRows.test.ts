import type { AccessEventResponse } from '@/services/api/generated';
import { buildEventRows } from '@/utils/access/eventRows';

function createEvent(at: string): AccessEventResponse {
  const person = { personId: 'person', personName: '赵文静' };
  return { id: at, at, ...person, doorId: 'door', doorName: '东门', result: 'allowed', reason: null };
}

test('a day of the log ends at midnight in Beijing', () => {
  const events = ['2027-01-11T16:05:00Z', '2027-01-11T16:00:00Z', '2027-01-11T15:59:59Z'].map(createEvent);

  expect(buildEventRows(events)).toMatchObject([
    { date: '2027-01-12', startsDay: true, endsDay: false },
    { date: '2027-01-12', startsDay: false, endsDay: true },
    { date: '2027-01-11', startsDay: true, endsDay: true },
  ]);
});
