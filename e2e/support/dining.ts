import type { Page } from '@playwright/test';

import type { MenuCreate, MenuResponse } from '@/services/api/generated';
import { shiftIsoDate, toIsoDate } from '@/utils/dates';

import type { Account } from './testServer';

/** Publish a lunch. By default it is tomorrow's, and open for the rest of today. */
export async function publishLunch(manager: Account, fields: Partial<MenuCreate> = {}): Promise<MenuResponse> {
  const date = fields.date ?? shiftIsoDate(Date.now(), 1);
  const defaults = { date, meal: 'lunch', items: ['红烧排骨', '清炒菜心'], cutoffAt: `${date}T09:00:00+08:00` };
  return (await manager.api.post('/menus', { ...defaults, ...fields })).data;
}

/** Publish today's lunch, open until the end of the day. */
export function publishTodayLunch(manager: Account): Promise<MenuResponse> {
  const date = toIsoDate(Date.now());
  return publishLunch(manager, { date, cutoffAt: `${date}T23:59:59+08:00` });
}

export async function getLunchCount(manager: Account, date: string): Promise<number> {
  return (await manager.api.get('/meal-counts', { params: { date } })).data.totals.lunch;
}

export function getBookedButton(page: Page) {
  return page.getByRole('button', { name: /^已订：/ });
}
