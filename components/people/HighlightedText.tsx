import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TextSegment } from '@/utils/directory/highlights';

/** The content of a `Typography`, with the matches of a search emphasized. */
export function HighlightedText({ segments, hasFill }: { segments: TextSegment[]; hasFill?: boolean }): ReactElement {
  const { colors } = useTheme();
  const matchStyle = [
    styles.match,
    { color: colors.primaryText },
    hasFill && { backgroundColor: colors.primaryContainer },
  ];
  return (
    <>
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && matchStyle}>
          {text}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '600' },
});
