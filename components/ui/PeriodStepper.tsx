import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

interface PeriodStepperProps {
  unit: 'week' | 'month';
  label: string;
  hasNext?: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ unit, label, hasNext = true, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isJustified>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        color="primaryText"
        label={t(`dates.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Typography variant="bodyStrong" aria-live="polite" isCentered>
        {label}
      </Typography>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        color="primaryText"
        label={t(`dates.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
