import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** Type into the search field of the topmost list of people. */
export async function searchPeople(page: Page, searchText: string) {
  await page
    .getByRole('searchbox', { name: /^搜索姓名/ })
    .last()
    .fill(searchText);
}

/** Choose a person in an open `PersonPicker` with mode="single". */
export async function pickPerson(page: Page, name: string) {
  await searchPeople(page, name);
  await page.getByRole('radio', { name }).click();
}

/** Select people, in order, in an open `PersonPicker` with mode="multiple", and confirm. */
export async function pickPeople(page: Page, names: string[]) {
  for (const name of names) {
    await searchPeople(page, name);
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, /^确定（/);
}
