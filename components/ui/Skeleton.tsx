import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Row } from './Row';

const TITLE_WIDTHS = ['100%', '90%', '96%', '82%'] as const;

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <Bar width={titleWidth} height={16} />
          <Row isJustified>
            <Bar width="40%" />
            <Bar width={44} />
          </Row>
          <Row isJustified>
            <Bar width="52%" />
            <Bar width={72} height={22} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: height / 3, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.lg, overflow: 'hidden' },
  card: { gap: spacing.lg },
});
