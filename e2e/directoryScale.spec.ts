import type { Locator, Page } from '@playwright/test';

import { searchPeople } from './support/directory';
import { openRoutingForm } from './support/documents';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton } from './support/preview';
import type { TestServer } from './support/testServer';

// Much longer than the pause between two batches of a virtualized list.
const ROW_COUNT_INTERVAL_MS = 500;

async function importPeople(server: TestServer, personCount: number) {
  const rows = Array.from({ length: personCount }, (_, index) => ({
    name: `职员${index}`,
    phone: String(19900030000 + index),
    departmentPath: [`第${Math.floor(index / 25)}科`],
  }));
  await server.admin.api.post('/people/import', { rows });
}

/** Search for every imported person, and return the number of `rows` once it has stopped changing. */
async function countMountedRows(page: Page, rows: Locator, personCount: number) {
  await searchPeople(page, '职员');
  await getVisibleText(page, `${personCount} 人`).waitFor();
  const counts: number[] = [];
  await expect(async () => {
    counts.push(await rows.count());
    expect(counts.at(-1)).toBeGreaterThan(0);
    expect(counts.at(-1)).toBe(counts.at(-3));
  }).toPass({ intervals: [ROW_COUNT_INTERVAL_MS] });
  return counts.at(-1);
}

test('the directory and the person picker mount as many rows for 5,000 people as for 500', async ({
  page,
  server,
  openApp,
}) => {
  async function countRowsAtSize(personCount: number) {
    await importPeople(server, personCount);
    await openApp(server.admin);
    await openTab(page, '通讯录');
    const directoryRowCount = await countMountedRows(page, page.getByRole('button', { name: /^呼叫/ }), personCount);
    await openApp(server.admin);
    await openRoutingForm(page);
    await pressButton(page, '从通讯录添加');
    const pickerRowCount = await countMountedRows(page, page.getByRole('checkbox'), personCount);
    return { directoryRowCount, pickerRowCount };
  }

  const expectedCounts = await countRowsAtSize(500);

  expect(await countRowsAtSize(5000)).toEqual(expectedCounts);
});
