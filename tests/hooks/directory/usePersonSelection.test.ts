import { act, renderHook } from '@testing-library/react-native';

import { usePersonSelection } from '@/hooks/directory/usePersonSelection';
import { createPerson } from '@/tests/utils/directory/fixtures';

const people = [createPerson('甲', 'jia'), createPerson('乙', 'yi'), createPerson('丙', 'bing')];

/** Return the selected ids after the people of `toggledIds` are toggled together. */
async function togglePeople(initialIds: string[], toggledIds: string[]) {
  const { result } = await renderHook(() => usePersonSelection(people, initialIds));
  await act(() => result.current.togglePeople(people.filter(({ id }) => toggledIds.includes(id))));
  return result.current.selectedPeople.map(({ id }) => id);
}

test('people are returned in selection order', async () => {
  expect(await togglePeople(['丙'], ['甲'])).toEqual(['丙', '甲']);
});

test('toggling a partly selected group selects the rest', async () => {
  expect(await togglePeople(['乙'], ['甲', '乙'])).toEqual(['乙', '甲']);
});

test('toggling a fully selected group deselects it', async () => {
  expect(await togglePeople(['甲', '乙', '丙'], ['甲', '乙'])).toEqual(['丙']);
});

test('an initial id that has left the directory is ignored', async () => {
  expect(await togglePeople(['丁'], ['甲'])).toEqual(['甲']);
});
