import { findFirstNumber } from '@/utils/directory/officePhone';

test.each([
  ['0000-5550100', '0000-5550100'],
  ['（００００）５５５ ０１００', '00005550100'],
  ['0000—5550100', '00005550100'],
  ['0000-5550100/5550101', '0000-5550100'],
  ['5550100 5550101', '5550100'],
  ['6100、6101', '6100'],
  ['0000-5550100-803', '0000-5550100'],
  ['555 0100转803', '5550100'],
  ['办公/传真：5550100（302室）', '5550100'],
])('%s is dialed as %s', (officePhone, expectedNumber) => {
  expect(findFirstNumber(officePhone)).toBe(expectedNumber);
});

test('text without a digit has no number', () => {
  expect(findFirstNumber('暂无')).toBeUndefined();
});
