import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderEditor } from '@/components/directory/OrderEditor';
import { ListRow } from '@/components/ui';
import { useReorderDepartments } from '@/hooks/directory/useDepartmentAdmin';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';

export function DepartmentOrderScreen({ route }: StackScreenProps<'DepartmentOrder'>): ReactElement {
  const { t } = useTranslation();
  const { parentId } = route.params;
  const tree = useDepartmentTree();
  const reorderDepartments = useReorderDepartments(parentId);
  return (
    <OrderEditor
      title={t('directory.departmentAdmin.order')}
      sectionTitle={findDepartment(tree, parentId)?.path ?? t('directory.departmentAdmin.topLevel')}
      items={[...tree.nodesById.values()].filter((department) => department.parentId === parentId)}
      mutation={reorderDepartments}
      renderRow={(department, handle) => <ListRow title={department.name} actions={handle} />}
    />
  );
}
