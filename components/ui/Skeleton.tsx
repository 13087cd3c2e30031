import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { dividerInsets, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Divider } from './Divider';
import { ListCard } from './ListCard';
import { Row } from './Row';

const TITLE_WIDTHS = ['100%', '90%', '96%', '82%'] as const;
const LINE_WIDTHS = ['56%', '72%', '48%'] as const;

const shapes = {
  cards: <CardsShape />,
  rows: <RowsShape rowCount={8} />,
  avatarRows: <RowsShape rowCount={8} hasAvatars />,
  detail: <DetailShape />,
  form: <FormShape />,
  pass: <PassShape />,
  tiles: <TilesShape />,
};

export type SkeletonShape = keyof typeof shapes;

/** The loading state of a screen. `shape` is the layout that is closest to the loaded content. */
export function Skeleton({ shape = 'cards' }: { shape?: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {shapes[shape]}
    </View>
  );
}

function CardsShape(): ReactElement[] {
  return TITLE_WIDTHS.map((titleWidth) => (
    <Card key={titleWidth} style={styles.card}>
      <Bar width={titleWidth} height={16} />
      <Row isJustified>
        <Bar width="40%" />
        <Bar width={44} />
      </Row>
      <Row isJustified>
        <Bar width="52%" />
        <Bar width={72} height={22} radius={radii.full} />
      </Row>
    </Card>
  ));
}

function RowsShape({ rowCount, hasAvatars }: { rowCount: number; hasAvatars?: boolean }): ReactElement {
  return (
    <ListCard dividerInset={hasAvatars ? dividerInsets.avatar : undefined}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <TwoLineRow avatarSize={hasAvatars ? 40 : undefined} />
        </View>
      ))}
    </ListCard>
  );
}

function DetailShape(): ReactElement {
  return (
    <>
      <Card style={styles.spaciousCard}>
        <Bar width="84%" height={20} />
        {LINE_WIDTHS.map((width) => (
          <Bar key={width} width={width} />
        ))}
      </Card>
      <RowsShape rowCount={3} />
    </>
  );
}

function FormShape(): ReactElement {
  return (
    <Card style={styles.spaciousCard}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.field}>
          <Bar width={72} />
          <Bar width="100%" height={48} radius={radii.control} />
        </View>
      ))}
    </Card>
  );
}

function PassShape(): ReactElement {
  return (
    <Card style={styles.spaciousCard}>
      <TwoLineRow avatarSize={48} />
      <Divider />
      <View style={styles.code}>
        <Bar width={216} height={216} radius={radii.card} />
        <Bar width={144} height={16} />
      </View>
    </Card>
  );
}

function TilesShape(): ReactElement {
  const tile = (
    <Card style={styles.tile}>
      <Bar width="72%" height={16} />
      <Bar width="48%" />
    </Card>
  );
  return (
    <>
      <Card style={styles.spaciousCard}>
        <TwoLineRow avatarSize={48} />
        <Divider />
        <Bar width="100%" height={40} radius={radii.small} />
      </Card>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap={spacing.lg}>
          {tile}
          {tile}
        </Row>
      ))}
    </>
  );
}

function TwoLineRow({ avatarSize }: { avatarSize?: number }): ReactElement {
  return (
    <Row gap={spacing.lg}>
      {avatarSize !== undefined && <Bar width={avatarSize} height={avatarSize} radius={radii.full} />}
      <View style={styles.lines}>
        <Bar width="36%" height={16} />
        <Bar width="64%" />
      </View>
    </Row>
  );
}

interface BarProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

function Bar({ width, height = 12, radius = height / 3 }: BarProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.lg, overflow: 'hidden' },
  card: { gap: spacing.lg },
  spaciousCard: { gap: spacing.xl },
  field: { gap: spacing.md },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  tile: { flex: 1, gap: spacing.xl },
  lines: { flex: 1, gap: spacing.md },
  code: { alignItems: 'center', gap: spacing.xxl, paddingVertical: spacing.xl },
});
