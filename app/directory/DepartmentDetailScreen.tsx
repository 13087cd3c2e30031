import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactRowProps } from '@/components/directory/useContactRowProps';
import { GroupedPeopleList } from '@/components/people/GroupedPeopleList';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryView, Screen, SectionHeader } from '@/components/ui';
import { useDepartmentTree, useDirectory } from '@/hooks/directory/useDirectory';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';

export function DepartmentDetailScreen({ route }: StackScreenProps<'DepartmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const department = findDepartment(useDepartmentTree(), route.params.departmentId);
  const getRowProps = useContactRowProps();
  return (
    <Screen title={t('directory.detail.departmentTitle')}>
      <QueryView query={query}>
        {() => (
          <GroupedPeopleList
            tree={{ roots: department ? [department] : [], peopleWithoutDepartment: [] }}
            startsExpanded
            query={query}
            header={department && <SectionHeader title={department.path} />}
            getRowProps={getRowProps}
            emptyState={<NoPeopleState filter="all" />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
