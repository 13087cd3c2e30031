import type { Meal, MenuResponse } from '@/services/api/generated';

export const MEALS: Meal[] = ['breakfast', 'lunch', 'dinner'];

export function isPastCutoff(menu: Pick<MenuResponse, 'cutoffAt'>, serverTime: number): boolean {
  return Date.parse(menu.cutoffAt) <= serverTime;
}

/** Split typed or pasted text at line breaks, tabs and list punctuation. A space may be part of a name. */
export function parseDishNames(text: string): string[] {
  return text
    .split(/[\n\t、，,；;]/)
    .map((name) => name.trim())
    .filter(Boolean);
}
