import { getSignInFailureMessage } from '@/services/auth/signInErrors';

test.each([
  [45, '45 秒'],
  [61, '2 分钟'],
  [3600, '60 分钟'],
  [3601, '2 小时'],
])('retryAfterSeconds=%i is stated as "%s"', (retryAfterSeconds, expectedText) => {
  const message = getSignInFailureMessage({ code: 'code_limit_reached', details: { retryAfterSeconds } });

  expect(message).toContain(`请 ${expectedText}后再试`);
});

test('a wrong code states the remaining attempts', () => {
  const message = getSignInFailureMessage({ code: 'invalid_code', details: { remainingAttemptCount: 2 } });

  expect(message).toBe('验证码错误或已过期，还可再试 2 次');
});

test('the last wrong code states the lock', () => {
  const message = getSignInFailureMessage({ code: 'invalid_code', details: { remainingAttemptCount: 0 } });

  expect(message).toContain('锁定 10 分钟');
});
