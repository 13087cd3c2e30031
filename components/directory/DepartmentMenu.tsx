import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import type { DepartmentNode } from '@/utils/directory/departmentTree';

interface DepartmentMenuProps {
  department: DepartmentNode;
  onDelete: () => void;
  onClose: () => void;
}

export function DepartmentMenu({
  department: { id, parentId, name, people, children },
  onDelete,
  onClose,
}: DepartmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = people.length === 0 && children.length === 0;

  const actions: SheetAction[] = [
    {
      icon: 'create-outline',
      label: t('directory.departmentAdmin.edit'),
      onPress: () => navigation.navigate('DepartmentForm', { departmentId: id, parentId }),
    },
    {
      icon: 'add-circle-outline',
      label: t('directory.departmentAdmin.addChild'),
      onPress: () => navigation.navigate('DepartmentForm', { parentId: id }),
    },
  ];
  if (people.length > 1) {
    actions.push({
      icon: 'people-outline',
      label: t('directory.departmentAdmin.orderPeople'),
      onPress: () => navigation.navigate('PersonOrder', { departmentId: id }),
    });
  }
  if (children.length > 1) {
    actions.push({
      icon: 'swap-vertical',
      label: t('directory.departmentAdmin.orderChildren'),
      onPress: () => navigation.navigate('DepartmentOrder', { parentId: id }),
    });
  }
  actions.push({
    icon: 'trash-outline',
    label: t('common.delete'),
    description: isEmpty ? undefined : t('errors.department_not_empty'),
    isDestructive: true,
    isDisabled: !isEmpty,
    onPress: onDelete,
  });
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
