import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { feedbackStore } from '@/services/feedback';

import { FeedbackHost } from './FeedbackHost';
import type { ToastPosition } from './Toast';

interface ModalLayerProps {
  label: string;
  toastPosition?: ToastPosition;
  onClose: () => void;
  children: ReactNode;
}

/** A native modal whose content slides up over a dimmed backdrop. It is open while it is mounted. */
export function ModalLayer({ label, toastPosition, onClose, children }: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // A layout effect runs before an `autoFocus` field of the modal gets the focus, so that field keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => offset.set(withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) })), [offset]);

  // Android sends the back button to the modal, not to the dialog's BackHandler listener.
  function closeTopmostLayer(): void {
    const { confirmation } = feedbackStore.getState();
    if (confirmation) {
      confirmation.respond(false);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeTopmostLayer}
    >
      <FeedbackHost toastPosition={toastPosition}>
        <View style={[styles.fill, { backgroundColor: colors.overlay }]}>
          <Animated.View style={[styles.fill, slideStyle]}>{children}</Animated.View>
        </View>
      </FeedbackHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
