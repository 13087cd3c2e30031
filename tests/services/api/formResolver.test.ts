import { createFormResolver } from '@/services/api/formResolver';
import { validatePersonCreate } from '@/services/api/generated/validators.gen';

const VALID_PERSON = { name: '曾敏', phone: '19900000032', departmentId: crypto.randomUUID() };

function resolvePerson(changes) {
  return createFormResolver(validatePersonCreate)({ ...VALID_PERSON, ...changes });
}

test('strings are trimmed', () => {
  expect(resolvePerson({ name: ' 曾敏　' })).toEqual({ values: VALID_PERSON, errors: {} });
});

test.each([
  ['name', '  ', '此项不能为空'],
  ['name', '曾'.repeat(31), '最多 30 个字'],
  ['phone', '29900000032', '号码须为 11 位，且以 1 开头'],
  ['departmentId', undefined, '此项不能为空'],
  ['departmentId', '', '此项不能为空'],
])('%s=%s gets its message', (fieldName, value, expectedMessage) => {
  expect(resolvePerson({ [fieldName]: value }).errors[fieldName].message).toBe(expectedMessage);
});
