import { fireEvent, render, screen } from '@testing-library/react-native';

import { FeedbackHost, ListRow, ReorderableList } from '@/components/ui';

async function performAction(position: number, actionName: string) {
  const onReorder = jest.fn();
  await render(
    <ReorderableList
      items={['a', 'b', 'c']}
      keyExtractor={(item) => item}
      renderItem={(item, _index, handle) => <ListRow title={item} actions={handle} />}
      onReorder={onReorder}
    />,
    { wrapper: FeedbackHost },
  );
  const handle = screen.getByRole('button', { name: `移动第 ${position} 项` });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  return onReorder;
}

test.each([
  ['moveToTop', 3, ['c', 'a', 'b']],
  ['moveUp', 3, ['a', 'c', 'b']],
  ['moveDown', 1, ['b', 'a', 'c']],
  ['moveToBottom', 1, ['b', 'c', 'a']],
])("a screen reader's %s action moves item %i", async (actionName, position, expectedItems) => {
  expect(await performAction(position, actionName)).toHaveBeenCalledWith(expectedItems);
});

test('the first item cannot move up', async () => {
  expect(await performAction(1, 'moveUp')).not.toHaveBeenCalled();
});
