import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import { Avatar, IconContainer, IconText, ListRow, type Glyph } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useChangeFormatter } from '@/hooks/audit/useChangeFormatter';
import type { RosterFilePreview, RosterRowPreview } from '@/services/api/generated';
import { filterRows } from '@/utils/personnel/rosterRows';
import { formatDepartmentPath, formatPersonDetails } from '@/utils/personnel/rosterText';

import { SummarySection } from './SummarySection';

export function RosterChangeSections({ roster }: { roster: RosterFilePreview }): ReactElement {
  const { t } = useTranslation();
  const { rows, newDepartmentPaths, reorderedDepartmentPaths, ignoredColumns } = roster;
  const unchangedCount = filterRows(rows, 'unchanged').length;
  return (
    <View>
      <PeopleSection action="update" rows={filterRows(rows, 'update')} />
      <PeopleSection action="add" rows={filterRows(rows, 'add')} />
      <DepartmentSection change="created" icon="git-network-outline" paths={newDepartmentPaths} />
      <DepartmentSection change="reordered" icon="swap-vertical-outline" paths={reorderedDepartmentPaths} />
      <View style={styles.notes}>
        {unchangedCount > 0 && (
          <IconText icon="checkmark-circle-outline">
            {t('personnel.roster.unchanged', { count: unchangedCount })}
          </IconText>
        )}
        {ignoredColumns.length > 0 && (
          <IconText icon="eye-off-outline">
            {t('personnel.roster.ignoredColumns', { names: ignoredColumns.join(t('common.listSeparator')) })}
          </IconText>
        )}
      </View>
    </View>
  );
}

function PeopleSection({ action, rows }: { action: 'add' | 'update'; rows: RosterRowPreview[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatChange } = useChangeFormatter();
  const [firstRow] = rows;
  if (!firstRow) {
    return null;
  }

  function describeRow(row: RosterRowPreview): string {
    return action === 'update'
      ? row.changes.map(formatChange).join('\n')
      : formatPersonDetails(row, formatDepartmentPath(row.departmentPath));
  }

  const { name } = firstRow;
  const departmentCount = new Set(rows.map((row) => formatDepartmentPath(row.departmentPath))).size;
  return (
    <SummarySection
      title={t(`personnel.actions.${action}`)}
      countLabel={t('common.personCount', { count: rows.length })}
      summary={{
        leading: <Avatar name={name} />,
        title:
          rows.length > 1
            ? t('personnel.roster.severalPeople', { name, count: rows.length, otherCount: rows.length - 1 })
            : name,
        subtitle:
          action === 'update' ? describeRow(firstRow) : t('personnel.roster.inDepartments', { count: departmentCount }),
      }}
      items={rows}
      renderItem={(row) => (
        <PersonRow person={{ name: row.name, isLeader: Boolean(row.isLeader) }} subtitle={describeRow(row)} />
      )}
    />
  );
}

interface DepartmentSectionProps {
  change: 'created' | 'reordered';
  icon: Glyph;
  paths: string[][];
}

function DepartmentSection({ change, icon, paths }: DepartmentSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const names = paths.map(formatDepartmentPath);
  const [name] = names;
  if (!name) {
    return null;
  }
  const count = names.length;
  const leading = <IconContainer icon={icon} tone="teal" />;
  return (
    <SummarySection
      title={t(`personnel.departments.${change}.title`)}
      countLabel={t('personnel.departments.count', { count })}
      summary={{
        leading,
        title: count > 1 ? t('personnel.departments.several', { name, count, otherCount: count - 1 }) : name,
        subtitle: t(`personnel.departments.${change}.description`),
      }}
      items={names}
      renderItem={(title) => <ListRow leading={leading} title={title} />}
    />
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingTop: spacing.xl },
});
