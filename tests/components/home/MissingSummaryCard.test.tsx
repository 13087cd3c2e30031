import { fireEvent, render, screen } from '@testing-library/react-native';

import { MissingSummaryCard } from '@/components/home/MissingSummaryCard';

test('a failed request can be retried', async () => {
  const refetch = jest.fn();
  await render(<MissingSummaryCard query={{ isPaused: false, isFetching: false, refetch }} />);

  await fireEvent.press(screen.getByRole('button', { name: '重试' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a paused request is shown as offline', async () => {
  await render(<MissingSummaryCard query={{ isPaused: true, isFetching: false, refetch: jest.fn() }} />);

  expect(screen.getByText('当前离线')).toBeOnTheScreen();
});
