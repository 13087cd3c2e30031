import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AttachmentRow } from '@/components/documents/form/AttachmentRow';
import { getFailureMessage } from '@/services/api/errors';

test('a screen reader announces a denied camera permission', async () => {
  const errorMessage = getFailureMessage({ code: 'camera_permission_denied' });

  await render(<AttachmentRow attachment={null} errorMessage={errorMessage} onPick={jest.fn()} onRemove={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(errorMessage);
});
