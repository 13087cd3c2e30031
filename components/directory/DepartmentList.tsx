import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentIndent } from '@/components/people/DepartmentIndent';
import { EmptyState, ListRow, QueryView, SectionHeader, VirtualListCard, type ListRowProps } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DepartmentNode } from '@/utils/directory/departmentTree';

interface DepartmentListProps {
  /** In depth-first order. */
  departments: DepartmentNode[];
  searchText: string;
  /** Above the count of the listed departments. */
  header?: ReactNode;
  /** Beside that count. */
  action?: ReactNode;
  getRowProps: (department: DepartmentNode) => Partial<ListRowProps>;
  /** Offered when there are no departments. */
  onAdd?: () => void;
}

/** The department tree, or the departments whose path contains `searchText`. */
export function DepartmentList({
  departments,
  searchText,
  header,
  action,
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
    <QueryView query={query} skeleton="rows">
      {() => (
        <VirtualListCard
          items={matches}
          query={query}
          header={
            <>
              {header}
              {matches.length > 0 && (
                <SectionHeader title={t('directory.departmentCount', { count: matches.length })} trailing={action} />
              )}
            </>
          }
          emptyState={emptyState}
          keyExtractor={(department) => department.id}
          renderRow={(department) => (
            <ListRow
              leading={!term && <DepartmentIndent depth={department.depth} />}
              title={term ? department.path : department.name}
              isTitleStrong={department.depth === 0}
              {...getRowProps(department)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
