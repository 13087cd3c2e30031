import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, ModalScreen, SelectionMark, type ListRowProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import { getSubtree, type DepartmentNode } from '@/utils/directory/departmentTree';

import { DepartmentList } from './DepartmentList';
import { DepartmentSearchField } from './DepartmentSearchField';

export interface DepartmentPickerProps {
  title: string;
  value: string | null;
  /** Adds a first option that selects null. */
  nullOptionLabel?: string;
  /** Omitted from the options, with its sub-departments. */
  excludedDepartment?: DepartmentNode;
  onChange: (departmentId: string | null) => void;
  onClose: () => void;
}

export function DepartmentPicker({
  title,
  value,
  nullOptionLabel,
  excludedDepartment,
  onChange,
  onClose,
}: DepartmentPickerProps): ReactElement {
  const navigation = useNavigation();
  const { nodesById } = useDepartmentTree();
  const [searchText, setSearchText] = useState('');
  const excludedIds = excludedDepartment ? getSubtree(excludedDepartment).map(({ id }) => id) : [];
  const departments = [...nodesById.values()].filter(({ id }) => !excludedIds.includes(id));

  function getOptionProps(departmentId: string | null): Partial<ListRowProps> {
    const isSelected = departmentId === value;
    return {
      selection: { role: 'radio', isSelected },
      trailing: <SelectionMark isSelected={isSelected} />,
      onPress: () => {
        onChange(departmentId);
        onClose();
      },
    };
  }

  function openDepartmentForm(): void {
    onClose();
    navigation.navigate('DepartmentForm', { parentId: null });
  }

  return (
    <ModalScreen
      title={title}
      onClose={onClose}
      toolbar={<DepartmentSearchField value={searchText} onChangeText={setSearchText} />}
    >
      <DepartmentList
        departments={departments}
        searchText={searchText}
        header={
          nullOptionLabel !== undefined && (
            <View style={styles.nullOption}>
              <ListCard>
                <ListRow title={nullOptionLabel} {...getOptionProps(null)} />
              </ListCard>
            </View>
          )
        }
        getRowProps={({ id }) => getOptionProps(id)}
        onAdd={nullOptionLabel ? undefined : openDepartmentForm}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  nullOption: { paddingTop: spacing.lg },
});
