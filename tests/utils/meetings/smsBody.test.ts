import { normalizeSmsBody } from '@/utils/meetings/smsBody';

test.each([
  ['请准时参加', '请准时参加。'],
  ['地点改为301\n', '地点改为301。'],
  ['请带材料（一式两份）', '请带材料（一式两份）。'],
  ['请准时参加。', '请准时参加。'],
  ['请准时参加! ', '请准时参加!'],
  ['（不得请假。）', '（不得请假。）'],
  [' ', ''],
])('body=%j becomes %j', (body, expectedBody) => {
  expect(normalizeSmsBody(body)).toBe(expectedBody);
});
