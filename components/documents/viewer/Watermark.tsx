import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { toIsoDate } from '@/utils/dates';

const CELL_WIDTH = 185;
const CELL_HEIGHT = 115;

function getCellTransforms(width: number, height: number): string[] {
  const transforms = [];
  for (let y = CELL_HEIGHT; y < height; y += CELL_HEIGHT) {
    for (let x = 0; x < width; x += CELL_WIDTH) {
      transforms.push(`translate(${x} ${y}) rotate(-24)`);
    }
  }
  return transforms;
}

/** Covers its parent with the reader's name, the last four digits of their number and the date. */
export function Watermark(): ReactElement {
  const { colors } = useTheme();
  const { name, phone } = useCurrentPerson();
  const { width, height } = useWindowDimensions();
  const text = [name, phone?.slice(-4), toIsoDate(useNow())].join(' ');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height}>
        {/* The light outline keeps the text visible on a dark photo. */}
        <G fill={colors.watermark} stroke={colors.paper} strokeOpacity={0.3} strokeWidth={0.5}>
          {getCellTransforms(width, height).map((transform) => (
            <Text key={transform} transform={transform} fontSize={14} fontFamily="sans-serif" fontWeight="bold">
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
