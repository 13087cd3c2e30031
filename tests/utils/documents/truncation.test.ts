import { truncateMiddle } from '@/utils/documents/truncation';

test('a text of exactly maxLength code points is unchanged', () => {
  expect(truncateMiddle('𠮷晓雯', 3)).toBe('𠮷晓雯');
});

test('a longer file name keeps its start and its extension', () => {
  expect(truncateMiddle('关于春节值班的通知.pdf', 10)).toBe('关于春节…知.pdf');
});
