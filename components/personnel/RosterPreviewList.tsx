import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCardSegment, SectionHeader, VirtualList } from '@/components/ui';
import type { RosterFilePreview, RosterRowPreview } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { RosterChangeSections } from './RosterChangeSections';
import { PROBLEM_ROW_INSET, RosterProblemRow } from './RosterProblemRow';

interface ProblemItem {
  section: 'error' | 'conflict';
  sectionSize: number;
  indexInSection: number;
  row: RosterRowPreview;
  rowIndex: number;
}

/** A resolved conflict stays in its section, so that the decision can be changed. */
function listProblemItems(rows: RosterRowPreview[], section: ProblemItem['section']): ProblemItem[] {
  const entries = [...rows.entries()].filter(([, row]) => (section === 'error' ? row.errorCode : row.conflict));
  return entries.map(([rowIndex, row], indexInSection) => ({
    section,
    sectionSize: entries.length,
    indexInSection,
    row,
    rowIndex,
  }));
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
    <VirtualList
      items={[...listProblemItems(rows, 'error'), ...listProblemItems(rows, 'conflict')]}
      keyExtractor={(item) => String(item.rowIndex)}
      header={header}
      footer={changeSections}
      emptyState={changeSections}
      renderItem={({ item: { section, sectionSize, indexInSection, row, rowIndex } }) => (
        <>
          {indexInSection === 0 && (
            <SectionHeader
              title={joinDetails(
                t(`personnel.problems.${section}.title`),
                t('personnel.roster.rowCount', { count: sectionSize }),
              )}
              trailing={t(`personnel.problems.${section}.hint`)}
            />
          )}
          <ListCardSegment
            isFirst={indexInSection === 0}
            isLast={indexInSection === sectionSize - 1}
            dividerInset={PROBLEM_ROW_INSET}
          >
            <RosterProblemRow row={row} rows={rows} onPress={() => onOpenRow(rowIndex)} />
          </ListCardSegment>
        </>
      )}
    />
  );
}
