import { i18n } from '@/config/i18n';
import type { AuditEventResponse } from '@/services/api/generated';
import { createChangeFormatter } from '@/utils/audit/changeFormatter';
import { listFieldChanges } from '@/utils/audit/fieldChanges';
import { createDateFormatter } from '@/utils/dateFormatter';

const { formatChange } = createChangeFormatter(i18n.t, createDateFormatter(i18n.t, 'zh-CN'));

function formatEvent(event: Partial<AuditEventResponse>): string[] {
  return listFieldChanges({ action: 'person_updated', before: {}, after: {}, ...event }).map(formatChange);
}

test('roles are named in the user’s language', () => {
  expect(formatEvent({ before: { roles: ['staff'] }, after: { roles: ['staff', 'officeAdmin'] } })).toEqual([
    '角色：工作人员 → 工作人员、办公室管理员',
  ]);
});

test('a cleared value is shown as empty', () => {
  expect(formatEvent({ before: { phone: '19900003002' }, after: { phone: null } })).toEqual([
    '手机号码：199\u00a00000\u00a03002 → （空）',
  ]);
});

test('a new record lists its non-empty fields in display order', () => {
  expect(formatEvent({ after: { title: '科员', duties: '', departmentName: '县水利局' } })).toEqual([
    '部门：县水利局',
    '职务：科员',
  ]);
});

test('the name of a department is not labelled as a person’s name', () => {
  expect(formatEvent({ action: 'department_updated', before: { name: '水务局' }, after: { name: '水利局' } })).toEqual([
    '名称：水务局 → 水利局',
  ]);
});

test('an instant is shown in Beijing time', () => {
  expect(formatEvent({ after: { startAt: '2020-01-11T16:30:00Z' } })).toEqual(['开会时间：2020/1/12 00:30']);
});

test('a meal and its date are shown in the user’s language', () => {
  expect(formatEvent({ action: 'menu_deleted', before: { mealDate: '2020-01-12', meal: 'lunch' } })).toEqual([
    '日期：2020/1/12',
    '餐次：午餐',
  ]);
});
