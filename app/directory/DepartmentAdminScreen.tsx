import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentList } from '@/components/directory/DepartmentList';
import { DepartmentMenu } from '@/components/directory/DepartmentMenu';
import { DepartmentSearchField } from '@/components/directory/DepartmentSearchField';
import { FloatingActionButton, Screen, TextButton } from '@/components/ui';
import { useDeleteDepartment } from '@/hooks/directory/useDepartmentAdmin';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import { requestConfirmation } from '@/services/feedback';
import type { StackScreenProps } from '@/types/navigation';
import { getSubtreePeople, type DepartmentNode } from '@/utils/directory/departmentTree';

export function DepartmentAdminScreen({ navigation }: StackScreenProps<'DepartmentAdmin'>): ReactElement {
  const { t } = useTranslation();
  const { roots, nodesById } = useDepartmentTree();
  const deleteDepartment = useDeleteDepartment();
  const [searchText, setSearchText] = useState('');
  const [menuDepartment, setMenuDepartment] = useState<DepartmentNode | null>(null);
  const openCreateForm = (): void => navigation.navigate('DepartmentForm', { parentId: null });

  async function confirmDeletion({ id, name }: DepartmentNode): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('directory.departmentAdmin.deleteQuestion', { name }),
      message: t('directory.departmentAdmin.deleteConsequence'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDepartment.mutate(id);
    }
  }

  const orderButton = roots.length > 1 && !searchText && (
    <TextButton
      icon="swap-vertical"
      label={t('directory.departmentAdmin.order')}
      onPress={() => navigation.navigate('DepartmentOrder', { parentId: null })}
    />
  );
  return (
    <Screen
      title={t('directory.departmentAdmin.title')}
      toolbar={<DepartmentSearchField value={searchText} onChangeText={setSearchText} />}
    >
      <DepartmentList
        departments={[...nodesById.values()]}
        searchText={searchText}
        action={orderButton}
        getRowProps={(department) => ({
          value: t('common.personCount', { count: getSubtreePeople(department).length }),
          onPress: () => setMenuDepartment(department),
        })}
        onAdd={openCreateForm}
      />
      {menuDepartment && (
        <DepartmentMenu
          department={menuDepartment}
          onDelete={() => confirmDeletion(menuDepartment)}
          onClose={() => setMenuDepartment(null)}
        />
      )}
      <FloatingActionButton label={t('directory.departmentAdmin.add')} onPress={openCreateForm} />
    </Screen>
  );
}
