import type { TFunction } from 'i18next';

import type { DateFormatter } from '@/utils/dateFormatter';

import { MEALS } from './menus';

/** Translate the `subjectTitle` of a menu's notification, such as "2027-01-12 lunch". Other text is returned as it is. */
export function formatMenuTitle(subjectTitle: string, t: TFunction, { formatDay }: DateFormatter): string {
  const [date, mealValue] = subjectTitle.split(' ');
  const meal = MEALS.find((candidate) => candidate === mealValue);
  return date && meal ? t('dining.mealOfDay', { day: formatDay(date), meal: t(`dining.meals.${meal}`) }) : subjectTitle;
}
