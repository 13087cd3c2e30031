import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '@/hooks/useNow';

afterEach(() => {
  jest.useRealTimers();
});

test('the time is updated on return to the foreground, before the next interval', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T18:00:00+08:00') });
  const { result } = await renderHook(() => useNow());
  const resumedAt = Date.parse('2027-01-12T08:00:00+08:00');
  jest.setSystemTime(resumedAt);

  await act(() => focusManager.setFocused(true));

  expect(result.current).toBe(resumedAt);
});
