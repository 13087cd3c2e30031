import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row, StepMarker, Typography } from '@/components/ui';
import type { PersonResponse } from '@/services/api/generated';

interface RecipientRowProps {
  /** Undefined for a recipient of a draft or an earlier routing who has since been deactivated. */
  person: PersonResponse | undefined;
  /** Undefined for a reader. */
  stepNumber: number | undefined;
  handle: ReactElement | undefined;
  onRemove: () => void;
}

export function RecipientRow({ person, stepNumber, handle, onRemove }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const name = person?.name ?? t('documents.form.inactiveRecipient');
  return (
    <ListRow
      leading={<StepMarker content={stepNumber ?? 'eye-outline'} tone={stepNumber ? 'primaryFilled' : 'primary'} />}
      title={name}
      titleColor={person ? undefined : 'error'}
      isTitleStrong
      badge={
        <Typography variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.jobTitle}>
          {person?.title}
        </Typography>
      }
      actions={
        <Row gap={0}>
          <IconButton
            icon="remove-circle-outline"
            label={t('documents.form.removeRecipient', { name })}
            onPress={onRemove}
          />
          {handle}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  jobTitle: { flex: 1 },
});
