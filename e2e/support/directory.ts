import type { Page } from '@playwright/test';

import { openTab, pressButton, selectMenuAction } from './preview';
import { matchStart, t } from './translations';

/** Type into the search field of the topmost list of people. */
export async function searchPeople(page: Page, searchText: string) {
  await page
    .getByRole('searchbox', { name: t('directory.search.placeholder') })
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
  await pressButton(page, matchStart('directory.picker.confirm'));
}

/** Choose a top-level department in an open `DepartmentPicker`. */
export async function pickDepartment(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openPersonDetail(page: Page, name: string, searchText = name) {
  await openTab(page, t('tabs.directory'));
  await searchPeople(page, searchText);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Start on an administrator's Home. */
export async function openPersonEditor(page: Page, name: string) {
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await searchPeople(page, name);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Start on an administrator's Home. */
export async function openDepartmentMenu(page: Page, name: string) {
  await pressButton(page, matchStart('directory.departmentAdmin.title'));
  await page.getByRole('searchbox', { name: t('directory.departmentAdmin.search') }).fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Start on an administrator's Home, and select an existing colleague as the successor. */
export async function openHandover(page: Page, predecessorName: string, successorName: string) {
  await openPersonEditor(page, predecessorName);
  await selectMenuAction(page, t('directory.handover.title'));
  await pressButton(page, t('directory.handover.selectSuccessor'));
  await pickPerson(page, successorName);
}
