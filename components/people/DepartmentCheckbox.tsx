import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, SelectionMark, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PersonSelection } from '@/hooks/directory/usePersonSelection';
import type { PersonResponse } from '@/services/api/generated';

interface DepartmentCheckboxProps {
  name: string;
  /** The department's selectable people. */
  people: PersonResponse[];
  selection: PersonSelection;
}

export function DepartmentCheckbox({ name, people, selection }: DepartmentCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const selectedCount = people.filter(selection.isSelected).length;
  const isMixed = selectedCount > 0 && selectedCount < people.length;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('directory.picker.selectDepartment', { name })}
      aria-checked={isMixed ? 'mixed' : selectedCount > 0}
      disabled={people.length === 0}
      onPress={() => selection.togglePeople(people)}
      style={styles.checkbox}
    >
      {isMixed ? (
        <Icon name="remove-circle" size={26} color="primary" />
      ) : (
        <SelectionMark isSelected={selectedCount > 0} isDisabled={people.length === 0} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: spacing.xl, paddingRight: spacing.lg },
});
