import { i18n } from '@/config/i18n';
import { createDateFormatter } from '@/utils/dateFormatter';

jest.useFakeTimers({ now: Date.parse('2027-01-11T09:00:00+08:00') });

function formatDay(language, isoDate) {
  return createDateFormatter(i18n.getFixedT(language), language).formatDay(isoDate);
}

test.each([
  ['zh-CN', '1月15日'],
  ['en', 'Jan\u00a015'],
])('in %s, a day of the current year omits the year', (language, expectedText) => {
  expect(formatDay(language, '2027-01-15')).toBe(expectedText);
});

test.each([
  ['zh-CN', '2026/12/28'],
  ['en', 'Dec\u00a028,\u00a02026'],
])('in %s, a day of another year has no line break opportunity', (language, expectedText) => {
  expect(formatDay(language, '2026-12-28')).toBe(expectedText);
});
