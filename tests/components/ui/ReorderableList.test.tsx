import { fireEvent, render, screen } from '@testing-library/react-native';

import { FeedbackHost, ListRow, ReorderableList } from '@/components/ui';

async function performAction(itemName: string, actionName: string) {
  const onReorder = jest.fn();
  await render(
    <ReorderableList
      items={['a', 'b', 'c']}
      keyExtractor={(item) => item}
      getItemName={(item) => item}
      renderItem={(item, _index, handle) => <ListRow title={item} actions={handle} />}
      onReorder={onReorder}
    />,
    { wrapper: FeedbackHost },
  );
  const handle = screen.getByRole('button', { name: `移动“${itemName}”` });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  return onReorder;
}

test.each([
  ['moveToTop', 'c', ['c', 'a', 'b']],
  ['moveUp', 'c', ['a', 'c', 'b']],
  ['moveDown', 'a', ['b', 'a', 'c']],
  ['moveToBottom', 'a', ['b', 'c', 'a']],
])("a screen reader's %s action moves item %s", async (actionName, itemName, expectedItems) => {
  expect(await performAction(itemName, actionName)).toHaveBeenCalledWith(expectedItems);
});

test('the first item cannot move up', async () => {
  expect(await performAction('a', 'moveUp')).not.toHaveBeenCalled();
});
