import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, ListRow, Row, Section, SelectionMark, Touchable, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { AssignmentChoice } from '@/hooks/vehicles/useAssignmentChoices';
import type { FleetTab } from '@/types/navigation/vehicles';

import { NewDriverPicker } from './fleet/NewDriverPicker';
import { VehicleFormSheet } from './fleet/VehicleFormSheet';

interface AssignmentChoiceListProps {
  kind: FleetTab;
  choices: AssignmentChoice[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function AssignmentChoiceList({ kind, choices, selectedId, onSelect }: AssignmentChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const AdditionModal = kind === 'vehicles' ? VehicleFormSheet : NewDriverPicker;
  const availableCount = choices.filter((choice) => !choice.disabledReason).length;
  return (
    <Section
      title={t(`vehicles.assignment.${kind}.title`)}
      trailing={t(`vehicles.assignment.${kind}.availableCount`, { count: availableCount })}
    >
      <ListCard dividerInset={50}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice.id}
            choice={choice}
            isSelected={choice.id === selectedId}
            onPress={() => onSelect(choice.id)}
          />
        ))}
        {choices.length === 0 && (
          <ListRow
            icon="add-circle-outline"
            title={t(`vehicles.fleet.${kind}.add`)}
            titleColor="primaryText"
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListCard>
      {isAdding && <AdditionModal onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

interface ChoiceRowProps {
  choice: AssignmentChoice;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceRow({ choice, isSelected, onPress }: ChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDisabled = choice.disabledReason !== null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <SelectionMark isSelected={isSelected} isDisabled={isDisabled} />
      <Row isJustified wraps style={styles.text}>
        <Typography isStrong={!isDisabled} color={isDisabled ? 'textSecondary' : 'textPrimary'}>
          {choice.name}
          <Typography variant="bodySmall" color="textSecondary">{`  ${choice.detail}`}</Typography>
        </Typography>
        <Typography variant="bodySmall" color={isDisabled ? 'warning' : 'success'}>
          {choice.disabledReason ?? t('vehicles.available')}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, rowGap: 0 },
});
