import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, ListRow, ProgressBar, Row, StepMarker, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { DirectorySummary } from '@/services/api/generated';

interface SetupStep {
  key: 'admin' | 'departments' | 'people' | 'affairsManager';
  isDone: boolean;
  openScreen: () => void;
}

/** The first-run steps of an administrator. It disappears when all are done. */
export function SetupChecklist({ summary }: { summary: DirectorySummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPersonAdmin = (): void => navigation.navigate('PersonAdmin');
  const steps: SetupStep[] = [
    { key: 'admin', isDone: true, openScreen: openPersonAdmin },
    {
      key: 'departments',
      isDone: summary.departmentCount > 0,
      openScreen: () => navigation.navigate('DepartmentAdmin'),
    },
    { key: 'people', isDone: summary.personCount > 1, openScreen: openPersonAdmin },
    { key: 'affairsManager', isDone: summary.hasAffairsManager, openScreen: openPersonAdmin },
  ];
  const currentStep = steps.find((step) => !step.isDone);
  if (!currentStep) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Row isJustified>
          <Typography role="heading" variant="titleMedium">
            {t('home.setup.title')}
          </Typography>
          <Typography
            variant="bodySmall"
            color="textSecondary"
            style={styles.count}
          >{`${steps.filter((step) => step.isDone).length} / ${steps.length}`}</Typography>
        </Row>
        <ProgressBar
          isCompact
          segments={steps.map((step) => ({ value: 1, color: step.isDone ? 'primary' : 'border' }))}
        />
      </View>
      {steps.map((step, index) => (
        <View key={step.key}>
          {index > 0 && <Divider inset={54} />}
          <SetupStepRow step={step} stepNumber={index + 1} isCurrent={step === currentStep} />
        </View>
      ))}
    </Card>
  );
}

function SetupStepRow({
  step,
  stepNumber,
  isCurrent,
}: {
  step: SetupStep;
  stepNumber: number;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const text = { title: t(`home.setup.${step.key}.title`), subtitle: t(`home.setup.${step.key}.description`) };
  if (step.isDone) {
    return (
      <ListRow
        {...text}
        titleColor="textSecondary"
        leading={<StepMarker content="checkmark" tone="success" />}
        trailing={
          <Typography variant="bodySmall" color="success">
            {t('home.setup.done')}
          </Typography>
        }
      />
    );
  }
  if (isCurrent) {
    return (
      <ListRow
        {...text}
        isTitleStrong
        leading={<StepMarker content={stepNumber} tone="primaryFilled" />}
        actions={<Button isCompact label={t('home.setup.start')} onPress={step.openScreen} />}
      />
    );
  }
  return (
    <ListRow
      {...text}
      isTitleStrong
      leading={<StepMarker content={stepNumber} tone="neutral" />}
      onPress={step.openScreen}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: 0 },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  count: { flexShrink: 0 },
});
