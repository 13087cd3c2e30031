import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { FeedbackHost } from '@/components/ui';
import { feedbackStore, requestConfirmation } from '@/services/feedback';

beforeEach(async () => {
  feedbackStore.setState({ confirmation: null });
  await render(
    <FeedbackHost>
      <Text>首页</Text>
    </FeedbackHost>,
  );
});

test('the parent of the screens is excluded from view flattening', () => {
  expect(screen.getByText('首页').parent).toHaveProp('collapsable', false);
});

test('a screen reader announces the title of a confirmation dialog', async () => {
  await act(() => void requestConfirmation({ title: '删除草稿？', message: '删除后无法恢复。', confirmLabel: '删除' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('删除草稿？');
});
