import { isPastCutoff, parseDishNames } from '@/utils/dining/menus';

test.each([
  ['红烧排骨\r\n清炒菜心\n', ['红烧排骨', '清炒菜心']],
  ['豆浆、油条，蒸红薯;茶叶蛋', ['豆浆', '油条', '蒸红薯', '茶叶蛋']],
  ['Fried rice, Tomato soup', ['Fried rice', 'Tomato soup']],
  [' 、\n　', []],
])('the dishes of %j are %j', (text, expectedNames) => {
  expect(parseDishNames(text)).toEqual(expectedNames);
});

test('a menu locks exactly at its cutoff', () => {
  const menu = { cutoffAt: '2027-01-11T16:00:00+08:00' };
  const cutoffTime = Date.parse(menu.cutoffAt);

  expect([isPastCutoff(menu, cutoffTime - 1), isPastCutoff(menu, cutoffTime)]).toEqual([false, true]);
});
