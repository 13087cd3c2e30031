import { buildDepartmentTree } from '@/utils/directory/departmentTree';
import { buildDirectoryRows } from '@/utils/directory/directoryRows';

import { createDepartment, createPerson } from './fixtures';

const tree = buildDepartmentTree({
  departments: [createDepartment('财政局'), createDepartment('预算股', '财政局'), createDepartment('数据局')],
  people: [
    createPerson('张伟', 'zhang wei', { departmentId: '财政局' }),
    createPerson('曾敏', 'zeng min', { departmentId: '预算股' }),
    createPerson('管理员', 'guan li yuan'),
  ],
});

function getRowKeys(collapsedId?: string) {
  return buildDirectoryRows(tree, ({ id }) => id !== collapsedId).map((row) => row.key);
}

test("a department's own people precede its sub-departments", () => {
  expect(getRowKeys().slice(0, 4)).toEqual(['财政局', '张伟', '预算股', '曾敏']);
});

test('a collapsed department hides its whole subtree', () => {
  expect(getRowKeys('财政局')).toEqual(['财政局', '管理员']);
});

test('a department without people is omitted', () => {
  expect(getRowKeys()).not.toContain('数据局');
});
