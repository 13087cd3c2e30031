import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentIndent } from '@/components/people/DepartmentIndent';
import {
  EmptyState,
  ListRow,
  QueryView,
  VirtualListCard,
  type ListRowProps,
  type VirtualListProps,
} from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DepartmentNode } from '@/utils/directory/departmentTree';

interface DepartmentListProps extends Pick<VirtualListProps<DepartmentNode>, 'header'> {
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
        <VirtualListCard
          items={matches}
          query={query}
          header={header}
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
