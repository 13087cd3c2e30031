import { useRef, type ComponentRef, type ReactElement } from 'react';
import { Platform, ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

// Leaves room for the counter and the error under the input.
const INPUT_BOTTOM_OFFSET = 48;

/** The body of a `BottomSheet`. The focused input stays in view when the keyboard shrinks it. */
export function SheetScrollView(props: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top, _width, height) => {
      const overflowHeight = Math.max(top + height + INPUT_BOTTOM_OFFSET - layout.height, 0);
      scrollViewRef.current?.scrollTo({ y: Math.min(overflowHeight, top), animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      // Android's native scroll view already follows the focused input on a resize.
      onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
    />
  );
}
