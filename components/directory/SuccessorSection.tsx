import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonPicker } from '@/components/people/PersonPicker';
import { PersonRow } from '@/components/people/PersonRow';
import { Card, FormField, IconContainer, ListRow, PhoneField, Section, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { HandoverRequest, PersonResponse } from '@/services/api/generated';

const SUCCESSOR_KINDS = ['existing', 'new'] as const;

export type SuccessorKind = (typeof SUCCESSOR_KINDS)[number];

interface SuccessorSectionProps {
  control: Control<HandoverRequest>;
  predecessorId: string;
  existingSuccessor: PersonResponse | undefined;
  kind: SuccessorKind;
  onKindChange: (kind: SuccessorKind) => void;
}

export function SuccessorSection({ kind, onKindChange, ...fieldProps }: SuccessorSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('directory.handover.successor')}>
      <Card style={styles.card}>
        <SegmentedControl
          options={SUCCESSOR_KINDS.map((value) => ({ value, label: t(`directory.handover.kinds.${value}`) }))}
          value={kind}
          onChange={onKindChange}
        />
        {kind === 'new' ? (
          <NewSuccessorFields control={fieldProps.control} />
        ) : (
          <ExistingSuccessorField {...fieldProps} />
        )}
      </Card>
    </Section>
  );
}

function NewSuccessorFields({ control }: { control: Control<HandoverRequest> }): ReactElement {
  const { t } = useTranslation();
  const transfersPhone = useWatch({ control, name: 'transferPhone' });
  return (
    <>
      <FormField
        control={control}
        name="successorName"
        label={t('directory.handover.successorName')}
        hint={t('directory.handover.newSuccessorHint')}
      />
      {!transfersPhone && (
        <FormField
          control={control}
          name="successorPhone"
          component={PhoneField}
          label={t('directory.handover.successorPhone')}
        />
      )}
    </>
  );
}

function ExistingSuccessorField({
  control,
  predecessorId,
  existingSuccessor,
}: Omit<SuccessorSectionProps, 'kind' | 'onKindChange'>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'successorId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <View style={styles.fullWidthRow}>
      {existingSuccessor ? (
        <PersonRow person={existingSuccessor} onPress={openPicker} />
      ) : (
        <ListRow
          leading={<IconContainer icon="person-add-outline" tone="primary" />}
          title={t('directory.handover.selectSuccessor')}
          titleColor="primaryText"
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <PersonPicker
          title={t('directory.handover.selectSuccessor')}
          mode="single"
          initialPersonIds={existingSuccessor && [existingSuccessor.id]}
          getDisabledReason={({ id }) => (id === predecessorId ? t('errors.successor_is_predecessor') : undefined)}
          onConfirm={([person]) => field.onChange(person?.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // A row has its own padding.
  fullWidthRow: { marginHorizontal: -spacing.xl, marginVertical: -spacing.md },
});
