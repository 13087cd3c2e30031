import { extractPhoneDigits, formatPhone } from '@/utils/phone';

test.each([
  '199 0000 0012',
  '+86 199-0000-0012',
  '008619900000012',
  '１９９００００００１２',
  '\u202d19900000012\u202c',
])('%s is reduced to its 11 digits', (text) => {
  expect(extractPhoneDigits(text)).toBe('19900000012');
});

test('a partial number is grouped without a trailing space', () => {
  expect(['199', '1990', '1990000', '19900000'].map(formatPhone)).toEqual([
    '199',
    '199\u00a00',
    '199\u00a00000',
    '199\u00a00000\u00a00',
  ]);
});
