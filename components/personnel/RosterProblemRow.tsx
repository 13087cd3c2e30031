import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { RosterRowPreview } from '@/services/api/generated';
import { formatConflict, formatPhoneCell, formatRowError, getDecisionKey } from '@/utils/personnel/rosterText';
import { joinDetails } from '@/utils/text';

const ROW_NUMBER_WIDTH = 64;
export const PROBLEM_ROW_INSET = spacing.xl + ROW_NUMBER_WIDTH + spacing.lg;

interface RowStatus {
  tone: 'error' | 'warning' | 'success';
  text: string;
}

function getRowStatus(t: TFunction, row: RosterRowPreview, rows: RosterRowPreview[]): RowStatus {
  if (!row.conflict) {
    return { tone: 'error', text: formatRowError(t, row, rows) };
  }
  if (row.resolution && row.action !== 'conflict') {
    return {
      tone: 'success',
      text: t(`personnel.decisions.${getDecisionKey(row.conflict.kind, row.resolution)}.title`),
    };
  }
  return { tone: 'warning', text: formatConflict(t, row.conflict) };
}

interface RosterProblemRowProps {
  row: RosterRowPreview;
  rows: RosterRowPreview[];
  onPress: () => void;
}

export function RosterProblemRow({ row, rows, onPress }: RosterProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { tone, text } = getRowStatus(t, row, rows);
  return (
    <ListRow
      leading={
        <View style={styles.rowNumber}>
          <Badge tone={tone} label={t('personnel.roster.row', { rowNumber: row.rowNumber })} />
        </View>
      }
      title={
        <>
          {row.name || t('personnel.roster.unnamed')}{' '}
          <Typography variant="bodySmall" color="textSecondary">
            {formatPhoneCell(row.phone)}
          </Typography>
        </>
      }
      isTitleStrong
      subtitle={joinDetails(row.sheetName, text)}
      subtitleColor={tone}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  rowNumber: { minWidth: ROW_NUMBER_WIDTH, alignItems: 'flex-start' },
});
