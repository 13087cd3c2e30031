import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ActionSheet } from './ActionSheet';
import { Divider } from './Divider';
import { Icon } from './Icon';

const SHIFT_DURATION_MS = 150;

interface DragState {
  sourceIndex: number;
  targetIndex: number;
  translationY: number;
  rowHeight: number;
}

interface ReorderableListProps<Item> {
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Names the item in its handle's label and in the title of its menu. */
  getItemName: (item: Item) => string;
  /** Put `handle` in the row's `actions`. */
  renderItem: (item: Item, index: number, handle: ReactElement) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/** Rows of similar height for a `ListCard`. Dragging a row's handle moves it, and pressing the handle opens a menu. */
export function ReorderableList<Item>({
  items,
  keyExtractor,
  getItemName,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>): ReactElement {
  const dragState = useSharedValue<DragState | null>(null);

  function moveItem(sourceIndex: number, targetIndex: number): void {
    if (targetIndex !== sourceIndex) {
      const reorderedItems = [...items];
      const movedItems = reorderedItems.splice(sourceIndex, 1);
      reorderedItems.splice(targetIndex, 0, ...movedItems);
      onReorder(reorderedItems);
      void selectionAsync();
    }
    dragState.set(null);
  }

  return (
    <View>
      {items.map((item, index) => (
        <ReorderableRow
          key={keyExtractor(item)}
          itemName={getItemName(item)}
          index={index}
          lastIndex={items.length - 1}
          dragState={dragState}
          onMove={(targetIndex) => moveItem(index, targetIndex)}
          renderContent={(handle) => renderItem(item, index, handle)}
        />
      ))}
    </View>
  );
}

interface MovableRowProps {
  itemName: string;
  index: number;
  lastIndex: number;
  dragState: SharedValue<DragState | null>;
  onMove: (targetIndex: number) => void;
}

function ReorderableRow({
  renderContent,
  ...rowProps
}: MovableRowProps & { renderContent: (handle: ReactElement) => ReactNode }): ReactElement {
  const { index, dragState } = rowProps;
  const { surface, primaryContainer } = useTheme().colors;
  const rowHeight = useSharedValue<number>(sizes.listRow);
  const animatedStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (drag?.sourceIndex === index) {
      return { zIndex: 1, backgroundColor: primaryContainer, transform: [{ translateY: drag.translationY }] };
    }
    const translateY = drag ? withTiming(getRowShift(index, drag), { duration: SHIFT_DURATION_MS }) : 0;
    return { zIndex: 0, backgroundColor: surface, transform: [{ translateY }] };
  });
  return (
    <Animated.View style={animatedStyle} onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}>
      {index > 0 && <Divider inset={spacing.xl} />}
      {renderContent(<DragHandle {...rowProps} rowHeight={rowHeight} />)}
    </Animated.View>
  );
}

/** Return the vertical offset by which the row at `index` makes room for the dragged row. */
function getRowShift(index: number, { sourceIndex, targetIndex, rowHeight }: DragState): number {
  'worklet';
  if (sourceIndex < index && index <= targetIndex) {
    return -rowHeight;
  }
  return targetIndex <= index && index < sourceIndex ? rowHeight : 0;
}

function DragHandle({
  itemName,
  index,
  lastIndex,
  dragState,
  rowHeight,
  onMove,
}: MovableRowProps & { rowHeight: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const panGesture = usePanGesture({
    // Smaller than the scroll view's threshold, so the drag starts before a scroll does.
    minDistance: spacing.xs,
    onUpdate: (event) => {
      const height = rowHeight.get();
      const translationY = Math.min(Math.max(event.translationY, -index * height), (lastIndex - index) * height);
      const targetIndex = index + Math.round(translationY / height);
      dragState.set({ sourceIndex: index, targetIndex, translationY, rowHeight: height });
    },
    onDeactivate: () => {
      scheduleOnRN(onMove, dragState.get()?.targetIndex ?? index);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: () => {
      scheduleOnRN(setIsMenuOpen, true);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const moves = [
    { name: 'moveToTop', icon: 'arrow-up-circle-outline', targetIndex: 0 },
    { name: 'moveUp', icon: 'arrow-up', targetIndex: Math.max(index - 1, 0) },
    { name: 'moveDown', icon: 'arrow-down', targetIndex: Math.min(index + 1, lastIndex) },
    { name: 'moveToBottom', icon: 'arrow-down-circle-outline', targetIndex: lastIndex },
  ] as const;
  const actions = moves.map(({ name, icon, targetIndex }) => ({
    name,
    icon,
    label: t(`common.reorder.${name}`),
    isDisabled: targetIndex === index,
    onPress: () => onMove(targetIndex),
  }));
  const label = t('common.reorder.handle', { name: itemName });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
          style={styles.handle}
        >
          <Icon name="reorder-three-outline" size={24} />
        </View>
      </GestureDetector>
      {isMenuOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});
