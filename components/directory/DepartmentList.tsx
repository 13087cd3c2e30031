import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentIndent } from '@/components/people/DepartmentIndent';
import { EmptyState, ListCardSegment, ListRow, QueryView, VirtualList, type ListRowProps } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DepartmentNode } from '@/utils/directory/departmentTree';

interface DepartmentListProps extends Pick<ComponentProps<typeof VirtualList>, 'header'> {
  /** In depth-first order. */
  departments: DepartmentNode[];
  searchText: string;
  getRowProps: (department: DepartmentNode) => Partial<ListRowProps>;
  /** Offered when there are no departments. */
  onAdd?: () => void;
}

/** The department tree, or the departments whose path contains `searchText`. */
export function DepartmentList({
  departments,
  searchText,
  header,
  getRowProps,
  onAdd,
}: DepartmentListProps): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const term = searchText.trim().toLowerCase();
  const matches = departments.filter(({ path }) => path.toLowerCase().includes(term));
  const emptyState = term ? (
    <EmptyState
      icon="search-outline"
      title={t('directory.departmentAdmin.noMatchTitle')}
      message={t('directory.departmentAdmin.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="git-network-outline"
      title={t('directory.departmentAdmin.emptyTitle')}
      message={t('directory.departmentAdmin.emptyMessage')}
      action={onAdd && { label: t('directory.departmentAdmin.add'), onPress: onAdd }}
    />
  );
  return (
    <QueryView query={query}>
      {() => (
        <VirtualList
          items={matches}
          query={query}
          header={header}
          emptyState={emptyState}
          keyExtractor={(department) => department.id}
          renderItem={({ item: department, index }) => (
            <ListCardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                leading={!term && <DepartmentIndent depth={department.depth} />}
                title={term ? department.path : department.name}
                isTitleStrong={department.depth === 0}
                {...getRowProps(department)}
              />
            </ListCardSegment>
          )}
        />
      )}
    </QueryView>
  );
}
