import { render, screen } from '@testing-library/react-native';

import { InviteeStrip } from '@/components/meetings/InviteeStrip';
import { createPerson } from '@/tests/utils/directory/fixtures';

test('the view that labels the button is excluded from view flattening', async () => {
  await render(<InviteeStrip title="参会人员" people={[createPerson('张伟', 'zhang wei')]} onPress={jest.fn()} />);

  expect(screen.getByLabelText(/^参会人员/)).toHaveProp('collapsable', false);
});
