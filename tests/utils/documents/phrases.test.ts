import { applyPhrase } from '@/utils/documents/phrases';

const OPTIONS = { phrases: ['同意', '已阅'], separator: '，' };

test.each([
  ['fills an empty comment', '', '同意'],
  ['replaces another phrase', '已阅', '同意'],
  ['is cleared by a second press', '同意', ''],
  ['is appended to typed text', '经研究', '经研究，同意'],
  ['adds no separator after punctuation', '已核。', '已核。同意'],
])('a phrase %s', (_description, comment, expectedComment) => {
  expect(applyPhrase(comment, '同意', OPTIONS)).toBe(expectedComment);
});
