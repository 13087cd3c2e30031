import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { toIsoDate } from '@/utils/dates';
import { truncateMiddle } from '@/utils/documents/truncation';

const FONT_SIZE = 14;
// A longer name would move the digits and the date off a narrow screen.
const MAX_NAME_LENGTH = 10;
const CELL_WIDTH_WITHOUT_NAME = 143;
const CELL_HEIGHT = 115;

function getCellTransforms(width: number, height: number, cellWidth: number): string[] {
  const transforms = [];
  for (let y = CELL_HEIGHT; y < height; y += CELL_HEIGHT) {
    for (let x = 0; x < width; x += cellWidth) {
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
  const shortName = truncateMiddle(name, MAX_NAME_LENGTH);
  const cellWidth = CELL_WIDTH_WITHOUT_NAME + shortName.length * FONT_SIZE;
  const text = [shortName, phone?.slice(-4), toIsoDate(useNow())].join(' ');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height}>
        {/* The light outline keeps the text visible on a dark photo. */}
        <G fill={colors.watermark} stroke={colors.paper} strokeOpacity={0.3} strokeWidth={0.5}>
          {getCellTransforms(width, height, cellWidth).map((transform) => (
            <Text key={transform} transform={transform} fontSize={FONT_SIZE} fontFamily="sans-serif" fontWeight="bold">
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
