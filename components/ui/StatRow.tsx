import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Stat {
  value: string | number;
  unit?: string;
  label: string;
  color?: ColorToken;
  onPress?: () => void;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
          <StatCell {...stat} />
        </Fragment>
      ))}
    </View>
  );
}

function StatCell({ value, unit, label, color, onPress }: Stat): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const content = (
    <>
      <Typography variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit && <Typography variant="bodySmall" color="textSecondary">{` ${unit}`}</Typography>}
      </Typography>
      <Typography variant={isNarrowScreen ? 'caption' : 'bodySmall'} color="textSecondary" isCentered>
        {label}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable style={styles.cell} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View aria-label={`${label} ${value}`} style={styles.cell} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  separator: { width: 1, height: 32, alignSelf: 'center' },
});
