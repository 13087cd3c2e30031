import { findNoticeChanges } from '@/utils/meetings/noticeChanges';

const meeting = { title: '防汛调度会', startAt: '2027-01-12T01:00:00Z', place: '第一会议室' };

test.each([{ title: '抗旱调度会' }, { startAt: '2027-01-12T02:00:00Z' }, { place: '大礼堂' }])(
  '%j is returned without the unchanged fields',
  (changes) => {
    expect(findNoticeChanges(meeting, { ...meeting, ...changes })).toEqual(changes);
  },
);

test.each([{ startAt: '2027-01-12T01:00:00.000Z' }, { place: '第一会议室 ' }])(
  '%j equals the stored value and is not a change',
  (values) => {
    expect(findNoticeChanges(meeting, values)).toBeNull();
  },
);
