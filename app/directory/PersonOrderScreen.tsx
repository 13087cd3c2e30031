import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderEditor } from '@/components/directory/OrderEditor';
import { PersonRow } from '@/components/people/PersonRow';
import { useReorderPeople } from '@/hooks/directory/useDepartmentAdmin';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';

export function PersonOrderScreen({ route }: StackScreenProps<'PersonOrder'>): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = route.params;
  const department = findDepartment(useDepartmentTree(), departmentId);
  const reorderPeople = useReorderPeople(departmentId);
  return (
    <OrderEditor
      title={t('directory.departmentAdmin.orderPeople')}
      sectionTitle={department?.path ?? ''}
      items={department?.people ?? []}
      mutation={reorderPeople}
      renderRow={(person, handle) => <PersonRow person={person} subtitle={person.title} actions={handle} />}
    />
  );
}
