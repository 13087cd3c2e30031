import type { Meal, MealCounts } from '@/services/api/generated';

export function sumMealCounts(rows: MealCounts[]): MealCounts {
  const sumMeal = (meal: Meal): number => rows.reduce((sum, row) => sum + row[meal], 0);
  return { breakfast: sumMeal('breakfast'), lunch: sumMeal('lunch'), dinner: sumMeal('dinner') };
}
