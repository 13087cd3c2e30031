import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssignmentPicker } from '@/components/documents/AssignmentPicker';
import { Button, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDismissStep } from '@/hooks/documents/useDocumentMutations';
import type { DocumentDetail, RouteStepResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

interface ReassignmentButtonsProps {
  document: DocumentDetail;
  step: RouteStepResponse;
}

export function ReassignmentButtons({ document, step }: ReassignmentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dismissStep = useDismissStep(step.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.dismiss.question'),
      message: t('documents.dismiss.consequence', { name: step.assignee.name }),
      confirmLabel: t('documents.dismiss.label'),
    });
    if (isConfirmed) {
      dismissStep.mutate();
    }
  }

  return (
    <Row wraps style={styles.buttons}>
      <Button
        isCompact
        variant="tonal"
        icon="person-add-outline"
        label={t('documents.reassign.label')}
        onPress={() => setIsPickerOpen(true)}
      />
      {step.action === 'read' && (
        <Button
          isCompact
          variant="secondary"
          label={t('documents.dismiss.label')}
          isLoading={dismissStep.isPending}
          onPress={confirmDismissal}
        />
      )}
      {isPickerOpen && (
        <AssignmentPicker
          document={document}
          step={step}
          assignment="reassign"
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.md },
});
