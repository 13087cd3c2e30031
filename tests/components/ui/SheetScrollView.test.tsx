import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput, type ScrollViewInstance } from 'react-native';

import { SheetScrollView } from '@/components/ui/SheetScrollView';

const scrollView = jest.mocked<ScrollViewInstance>(ScrollView.prototype);

function focusInput({ top, height }: { top: number; height: number }) {
  const measureLayout = jest.fn((_contentView, onSuccess) => onSuccess(0, top, 300, height));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  scrollView.getInnerViewRef.mockReturnValue({} as never);
  scrollView.scrollTo.mockClear();
});

test.each([
  { name: 'scrolls to an input below the viewport', top: 400, height: 44, expectedOffset: 292 },
  { name: 'stays at the start for an input that fits', top: 30, height: 44, expectedOffset: 0 },
  { name: 'keeps the first line of a tall input in view', top: 100, height: 164, expectedOffset: 100 },
])('on iOS, a sheet that shrinks to 200 points $name', async ({ top, height, expectedOffset }) => {
  await render(<SheetScrollView />);
  focusInput({ top, height });

  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
});
