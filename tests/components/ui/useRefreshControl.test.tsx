import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRefreshControl } from '@/components/ui/useRefreshControl';

test('a pull refetches every mounted query once', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  const fetchList = jest.fn(async () => 1);
  const fetchCount = jest.fn(async () => 1);
  const { result } = await renderHook(
    () => {
      useQuery({ queryKey: ['count'], queryFn: fetchCount, initialData: 0 });
      return useRefreshControl(useQuery({ queryKey: ['list'], queryFn: fetchList, initialData: 0 }).refetch);
    },
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );

  await act(() => result.current?.props.onRefresh?.());

  expect(fetchList).toHaveBeenCalledTimes(1);
  expect(fetchCount).toHaveBeenCalledTimes(1);
});
