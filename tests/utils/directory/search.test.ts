import { buildDepartmentTree } from '@/utils/directory/departmentTree';
import { buildSearchIndex, parseSearchTerms, searchPeople } from '@/utils/directory/search';

import { createDepartment, createPerson } from './fixtures';

const departments = [createDepartment('县财政局'), createDepartment('预算股', '县财政局')];
const people = [
  createPerson('李志文', 'li zhi wen', { title: '副主任（挂职）' }),
  createPerson('周卫东', 'zhou wei dong', { title: '主任', phone: '19900008610', officePhone: '0000-5550110' }),
  createPerson('张伟', 'zhang wei', { departmentId: '县财政局', phone: '19900000010' }),
  createPerson('曾敏', 'zeng min', { departmentId: '预算股', title: '科员', duties: '差旅费报销、OA 维护' }),
  createPerson('吕安', 'lv an', { title: '科员' }),
];
const index = buildSearchIndex(people, buildDepartmentTree({ departments, people }));

function findNames(query: string) {
  return searchPeople(index, parseSearchTerms(query)).map((entry) => entry.person.name);
}

test.each([
  ['part of the name', '卫东', ['周卫东']],
  ['full pinyin', 'zhouweidong', ['周卫东']],
  ['unfinished pinyin', 'zengm', ['曾敏']],
  ['pinyin of the given name', 'weidong', ['周卫东']],
  ['initials', 'zwd', ['周卫东']],
  ['a surname with initials', 'zhouwd', ['周卫东']],
  ['spaced and capitalized pinyin', 'Zhang Wei', ['张伟']],
  ["a pinyin keyboard's apostrophes", "zhang'wei", ['张伟']],
  ['ü', 'lü', ['吕安']],
  ['title', '主任', ['李志文', '周卫东']],
  ['a title with full-width brackets', '（挂职）', ['李志文']],
  ['department, with its sub-departments', '财政', ['张伟', '曾敏']],
  ['duties', '报销', ['曾敏']],
  ['Latin letters in duties', 'oa', ['曾敏']],
  ['last digits that look like a country code', '8610', ['周卫东']],
  ['a pasted number', '\u202a+86 199-0000-0010\u202c', ['张伟']],
  ['full-width digits', '８６１０', ['周卫东']],
  ['landline', '0000-5550110', ['周卫东']],
  ['several terms', '财政 科员', ['曾敏']],
])('finds people by %s', (_description, query, expectedNames) => {
  expect(findNames(query)).toEqual(expectedNames);
});

test('pinyin matches only from the start of a syllable', () => {
  expect(findNames('an')).toEqual(['吕安']);
});

test('names that start with the query come first, in rank order', () => {
  expect(findNames('zw')).toEqual(['周卫东', '张伟', '李志文']);
});

test('regular expression syntax is searched as text', () => {
  expect(findNames('.*')).toEqual([]);
});

test('a person stays in the results at every keystroke of their pinyin', () => {
  const pinyin = 'zhouweidong';
  const keystrokes = [...pinyin].map((_, letterIndex) => pinyin.slice(0, letterIndex + 1));

  expect(keystrokes.filter((query) => !findNames(query).includes('周卫东'))).toEqual([]);
});
