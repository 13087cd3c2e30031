import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, VirtualListCard } from '@/components/ui';
import type { RosterFilePreview, RosterRowPreview } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { RosterChangeSections } from './RosterChangeSections';
import { PROBLEM_ROW_INSET, RosterProblemRow } from './RosterProblemRow';

interface ProblemItem {
  section: 'error' | 'conflict';
  sectionSize: number;
  row: RosterRowPreview;
  rowIndex: number;
}

/** A resolved conflict stays in its section, so that the decision can be changed. */
function listProblemItems(rows: RosterRowPreview[], section: ProblemItem['section']): ProblemItem[] {
  const entries = [...rows.entries()].filter(([, row]) => (section === 'error' ? row.errorCode : row.conflict));
  return entries.map(([rowIndex, row]) => ({ section, sectionSize: entries.length, row, rowIndex }));
}

interface RosterPreviewListProps {
  roster: RosterFilePreview;
  header: ReactElement;
  onOpenRow: (rowIndex: number) => void;
}

/** Every row with an error or a conflict, followed by a summary of the changes. */
export function RosterPreviewList({ roster, header, onOpenRow }: RosterPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { rows } = roster;
  const changeSections = <RosterChangeSections roster={roster} />;
  return (
    <VirtualListCard
      items={[...listProblemItems(rows, 'error'), ...listProblemItems(rows, 'conflict')]}
      keyExtractor={(item) => String(item.rowIndex)}
      header={header}
      footer={changeSections}
      emptyState={changeSections}
      dividerInset={PROBLEM_ROW_INSET}
      getSectionKey={(item) => item.section}
      renderSectionHeader={({ section, sectionSize }) => (
        <SectionHeader
          title={joinDetails(
            t(`personnel.problems.${section}.title`),
            t('personnel.roster.rowCount', { count: sectionSize }),
          )}
          trailing={t(`personnel.problems.${section}.hint`)}
        />
      )}
      renderRow={({ row, rowIndex }) => <RosterProblemRow row={row} rows={rows} onPress={() => onOpenRow(rowIndex)} />}
    />
  );
}
