import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const MAX_SCALE = 5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onLoad: () => void;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onLoad, onError }: ZoomableImageProps): ReactElement {
  const { colors } = useTheme();
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zoom and move, while the image keeps covering its frame. */
  const updateTransform = (scaleChange: number, changeX: number, changeY: number): void => {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (frameSize.get().width * (scale - 1)) / 2;
    const maxY = (frameSize.get().height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(previous.x + changeX, -maxX, maxX), y: clamp(previous.y + changeY, -maxY, maxY) });
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: ({ scaleChange }) => updateTransform(scaleChange, 0, 0) }),
    usePanGesture({ onUpdate: ({ changeX, changeY }) => updateTransform(1, changeX, changeY) }),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) => frameSize.set({ width: layout.width, height: layout.height })}
        style={[styles.fill, { backgroundColor: colors.paper }]}
      >
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            // A copy in the image cache would outlive sign-out.
            cachePolicy="none"
            onLoad={onLoad}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The image is decoded at its layout size, so twice the frame keeps a zoomed scan legible.
  // Decoding at full size would crash Android, which cannot draw a bitmap of more than 100 MB.
  image: { position: 'absolute', inset: '-50%', transform: [{ scale: 0.5 }] },
});
