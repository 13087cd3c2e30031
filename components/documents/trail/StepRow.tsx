import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Typography, WaitingBadge, type Glyph } from '@/components/ui';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useIsReadWaiting } from '@/hooks/documents/useQueuedDocumentActions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import type { DocumentDetail, RouteStepResponse, StepState } from '@/services/api/generated';
import { getDayOffset, hasElapsed } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ReassignmentButtons } from './ReassignmentButtons';
import { TrailRow } from './TrailRow';

const STATE_STYLES: Record<StepState, { badgeTone: Tone; markerTone: Tone; icon?: Glyph }> = {
  waiting: { badgeTone: 'neutral', markerTone: 'neutral' },
  pending: { badgeTone: 'primary', markerTone: 'primaryFilled' },
  read: { badgeTone: 'success', markerTone: 'success', icon: 'checkmark' },
  approved: { badgeTone: 'success', markerTone: 'success', icon: 'checkmark' },
  returned: { badgeTone: 'error', markerTone: 'error', icon: 'arrow-undo' },
  skipped: { badgeTone: 'neutral', markerTone: 'neutral', icon: 'remove' },
};

interface StepRowProps {
  document: DocumentDetail;
  step: RouteStepResponse;
}

function getMarker({ document, step }: StepRowProps): { content: number | Glyph; tone: Tone } {
  if (step.needsReassignment) {
    return { content: 'alert', tone: 'warning' };
  }
  const { icon, markerTone } = STATE_STYLES[step.state];
  if (icon) {
    return { content: icon, tone: markerTone };
  }
  if (step.action === 'read') {
    return { content: 'eye-outline', tone: 'primary' };
  }
  // A replaced step has no number, so that the numbers agree with the inbox's "Step 2/3".
  const numberedSteps = document.steps.filter(
    ({ state, needsReassignment }) => state !== 'skipped' || needsReassignment,
  );
  return { content: numberedSteps.indexOf(step) + 1, tone: markerTone };
}

export function StepRow({ document, step }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime, formatRelativeDay, formatInstant } = useDateFormatter();
  const currentPerson = useCurrentPerson();
  const now = useNow();
  const dueAt = step.state === 'pending' ? document.dueAt : null;
  const isOverdue = hasElapsed(dueAt, now);
  const isReadWaiting = useIsReadWaiting(document.id) && step.id === document.actionableStepId;
  const { name, title, departmentName } = step.actor ?? step.assignee;

  function getName(): string {
    if (step.actorId && step.actorId !== step.personId) {
      return t('documents.trail.onBehalfOf', { delegate: name, name: step.assignee.name });
    }
    return step.personId === currentPerson.id ? t('documents.trail.self', { name }) : name;
  }

  function getTime(): string | undefined {
    if (step.actedAt) {
      return formatInstant(step.actedAt);
    }
    if (isOverdue) {
      return t('documents.trail.overdue');
    }
    if (!dueAt || step.action === 'read') {
      return undefined;
    }
    return getDayOffset(dueAt, now) === 0
      ? t('documents.dueAt', { time: formatClockTime(dueAt) })
      : t('documents.dueOn', { day: formatRelativeDay(dueAt) });
  }

  return (
    <TrailRow
      isLast={step === document.steps.at(-1)}
      marker={getMarker({ document, step })}
      name={getName()}
      badge={isReadWaiting ? <WaitingBadge /> : <StepBadge step={step} />}
      time={getTime()}
      timeColor={isOverdue ? 'error' : undefined}
      details={joinDetails(
        departmentName,
        title,
        step.origin !== 'submission' && t(`documents.trail.origins.${step.origin}`, { name: step.addedByName }),
      )}
    >
      {step.comment !== null && (
        <View style={[styles.comment, { backgroundColor: colors.surfaceVariant }]}>
          <Typography variant="bodySmall">{step.comment}</Typography>
        </View>
      )}
      {step.needsReassignment && document.allowedActions.includes('reassign') && (
        <ReassignmentButtons document={document} step={step} />
      )}
    </TrailRow>
  );
}

function StepBadge({ step }: { step: RouteStepResponse }): ReactElement {
  const { t } = useTranslation();
  if (step.needsReassignment) {
    return <Badge label={t('documents.trail.statuses.needsReassignment')} tone="warning" />;
  }
  const status = step.state === 'pending' ? (`${step.action}Pending` as const) : (step.skipReason ?? step.state);
  return <Badge label={t(`documents.trail.statuses.${status}`)} tone={STATE_STYLES[step.state].badgeTone} />;
}

const styles = StyleSheet.create({
  comment: { marginTop: spacing.sm, paddingHorizontal: 10, paddingVertical: spacing.sm, borderRadius: radii.small },
});
