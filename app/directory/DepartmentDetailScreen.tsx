import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactRowProps } from '@/components/directory/useContactRowProps';
import { GroupedPeopleList } from '@/components/people/GroupedPeopleList';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryView, Screen, SectionHeader, type ListRowProps } from '@/components/ui';
import { useDepartmentTree, useDirectory } from '@/hooks/directory/useDirectory';
import type { PersonResponse } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';
import { joinDetails } from '@/utils/text';

/** The members of a department and of its sub-departments, with their duties. */
export function DepartmentDetailScreen({ route }: StackScreenProps<'DepartmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const department = findDepartment(useDepartmentTree(), route.params.departmentId);
  const getContactRowProps = useContactRowProps();

  function getRowProps(person: PersonResponse): Partial<ListRowProps> {
    return { ...getContactRowProps(person), subtitle: joinDetails(person.title, person.duties) };
  }

  return (
    <Screen title={t('directory.detail.departmentTitle')}>
      <QueryView query={query} skeleton="avatarRows">
        {() => (
          <GroupedPeopleList
            tree={{ roots: department ? [department] : [], peopleWithoutDepartment: [] }}
            startsExpanded
            query={query}
            header={<SectionHeader title={t('directory.detail.memberDuties')} />}
            getRowProps={getRowProps}
            emptyState={<NoPeopleState filter="all" />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
