import { preventDateWrapping } from '@/utils/text';

test.each([
  ['1月14日 18:00', '1\u2060月\u206014\u2060日\u2060\u00a018:00'],
  ['Jan 14, 18:00', 'Jan\u00a014,\u00a018:00'],
])('%s has no line break opportunity', (dateText, expected) => {
  expect(preventDateWrapping(dateText)).toBe(expected);
});
