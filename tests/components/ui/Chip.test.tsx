import { render, screen } from '@testing-library/react-native';

import { Chip } from '@/components/ui';

test('a selected chip has the selected accessibility state', async () => {
  await render(<Chip label="安委会" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: '安委会' })).toBeSelected();
});
