import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardSegment, VirtualList, type ListRowProps, type VirtualListProps } from '@/components/ui';
import { dividerInsets, spacing } from '@/constants/theme';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { PersonResponse } from '@/services/api/generated';
import { getSubtree, type DepartmentNode, type DepartmentTree } from '@/utils/directory/departmentTree';
import { buildDirectoryRows, type DirectoryRow } from '@/utils/directory/directoryRows';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { DepartmentHeaderRow } from './DepartmentHeaderRow';
import { PersonRow } from './PersonRow';

export interface GroupedPeopleListProps extends Pick<
  VirtualListProps<DirectoryRow>,
  'query' | 'header' | 'footer' | 'emptyState'
> {
  tree: Pick<DepartmentTree, 'roots' | 'peopleWithoutDepartment'>;
  /** Without it, only the user's own department starts expanded. */
  startsExpanded: boolean;
  dividerInset?: number;
  getRowProps: (person: PersonResponse) => Partial<ListRowProps>;
  renderDepartmentControl?: (department: DepartmentNode) => ReactNode;
}

/** People under their collapsible departments. A department without people is omitted. */
export function GroupedPeopleList({
  tree,
  startsExpanded,
  dividerInset = dividerInsets.avatar,
  getRowProps,
  renderDepartmentControl,
  ...listProps
}: GroupedPeopleListProps): ReactElement {
  const ownDepartmentId = useCurrentPerson().departmentId;
  const isNarrowScreen = useIsNarrowScreen();
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const rows = useMemo(
    () =>
      buildDirectoryRows(
        tree,
        (department) =>
          isExpandedById[department.id] ??
          (startsExpanded || getSubtree(department).some(({ id }) => id === ownDepartmentId)),
      ),
    [tree, isExpandedById, startsExpanded, ownDepartmentId],
  );

  function renderRow(row: DirectoryRow): ReactElement {
    if (row.kind === 'person') {
      const { person } = row;
      const subtitle =
        isNarrowScreen && person.title ? person.title : joinDetails(person.title, formatPhone(person.phone));
      return <PersonRow person={person} subtitle={subtitle} {...getRowProps(person)} />;
    }
    return (
      <DepartmentHeaderRow
        department={row.department}
        isExpanded={row.isExpanded}
        leading={renderDepartmentControl?.(row.department)}
        onToggle={() => setIsExpandedById({ ...isExpandedById, [row.department.id]: !row.isExpanded })}
      />
    );
  }

  return (
    <VirtualList
      {...listProps}
      items={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row, index }) => (
        <View style={row.startsCard && index > 0 && styles.cardGap}>
          <ListCardSegment
            isFirst={row.startsCard}
            isLast={rows[index + 1]?.startsCard ?? true}
            dividerInset={row.kind === 'person' && rows[index - 1]?.kind === 'person' ? dividerInset : 0}
          >
            {renderRow(row)}
          </ListCardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cardGap: { paddingTop: spacing.lg },
});
