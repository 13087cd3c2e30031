import { i18n } from '@/config/i18n';
import { createDateFormatter } from '@/utils/dateFormatter';
import { formatMenuTitle } from '@/utils/dining/menuTitle';

test.each([
  ['2020-01-12 lunch', 'zh-CN', '2020/1/12午餐'],
  ['2020-01-12 lunch', 'en', 'Lunch, Jan\u00a012,\u00a02020'],
  ['1月12日午餐', 'en', '1月12日午餐'],
])('the subject title %j in %s is %j', (subjectTitle, language, expectedTitle) => {
  const t = i18n.getFixedT(language);

  expect(formatMenuTitle(subjectTitle, t, createDateFormatter(t, language))).toBe(expectedTitle);
});
