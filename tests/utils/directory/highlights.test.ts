import { highlightPinyin, highlightText, type TextSegment } from '@/utils/directory/highlights';
import { parseSearchTerms } from '@/utils/directory/search';

import { createPerson } from './fixtures';

/** Return the text with each match in brackets. */
function formatSegments(segments: TextSegment[] = []) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['县财政局 · 科员', '财政 科员', '县[财政]局 · [科员]'],
  ['199\u00a00000\u00a00010', '99000', '1[99\u00a0000]0\u00a00010'],
  ['OA 维护', 'oa', '[OA] 维护'],
  ['主任', '(', '主任'],
])('highlights "%s" for the query "%s"', (text, query, expectedText) => {
  expect(formatSegments(highlightText(text, parseSearchTerms(query)))).toBe(expectedText);
});

test.each([
  ['zw', '[周][卫]东', '[Z]hou [W]eidong'],
  ['weid', '周[卫][东]', 'Zhou [Wei][d]ong'],
  ['zhou dong', '[周]卫[东]', '[Zhou] Wei[dong]'],
])('highlights the characters and letters that "%s" matches', (query, expectedName, expectedPinyin) => {
  const match = highlightPinyin(createPerson('周卫东', 'zhou wei dong'), parseSearchTerms(query));

  expect([formatSegments(match?.name), formatSegments(match?.pinyin)]).toEqual([expectedName, expectedPinyin]);
});

test('a character outside the Basic Multilingual Plane keeps its syllable', () => {
  const match = highlightPinyin(createPerson('刘𠇔明', 'liu yan ming'), parseSearchTerms('ming'));

  expect(formatSegments(match?.name)).toBe('刘𠇔[明]');
});
