import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Divider, IconText, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePeriodFormatter } from '@/hooks/vehicles/usePeriodFormatter';
import type { DisplayedRequest } from '@/services/vehicles/waitingOverlay';
import { getDayOffset } from '@/utils/dates';
import type { Period } from '@/utils/vehicles/period';

import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestSummaryCard({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SummaryHeader request={request} />
      <Divider />
      <View style={styles.fields}>
        <PeriodSummary period={request} />
        {request.pickupLocation !== '' && (
          <SummaryField label={t('vehicles.detail.pickupLocation')} value={request.pickupLocation} />
        )}
        <SummaryField label={t('vehicles.detail.destination')} value={request.destination} />
        <SummaryField
          label={t('vehicles.detail.passengers')}
          value={t('common.personCount', { count: request.passengers })}
          isStrong
        />
        <SummaryField label={t('vehicles.detail.purpose')} value={request.purpose} />
      </View>
      {request.state === 'pending' && request.requeuedAt !== null && (
        <IconText icon="alert-circle-outline" color="warning">
          {t('vehicles.detail.requeued')}
        </IconText>
      )}
    </Card>
  );
}

function SummaryHeader({ request }: { request: DisplayedRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const { requester } = request;
  return (
    <Row gap={spacing.lg}>
      <Avatar name={requester.name} />
      <View style={styles.identity}>
        <Row isJustified wraps style={styles.headerLine}>
          <Typography variant="bodyStrong">{requester.name}</Typography>
          <RequestStatusBadge request={request} />
        </Row>
        <Row isJustified wraps style={styles.headerLine}>
          <Typography variant="caption" color="textSecondary">
            {requester.departmentName}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('vehicles.detail.submittedAt', { time: formatInstant(request.createdAt) })}
          </Typography>
        </Row>
      </View>
    </Row>
  );
}

/** One field for a period within a day, and a field for each bound of a longer one. */
function PeriodSummary({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { formatDayWithWeekday, formatDayWithWeekdayAndTime } = useDateFormatter();
  const { formatPeriod, formatTimeRange } = usePeriodFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  if (getDayOffset(period.endAt, period.startAt) === 0) {
    // A narrow screen would otherwise break the line inside the time range.
    const value = isNarrowScreen
      ? `${formatDayWithWeekday(period.startAt)}\n${formatTimeRange(period, period.startAt)}`
      : formatPeriod(period);
    return <SummaryField label={t('vehicles.detail.period')} value={value} isStrong />;
  }
  return (
    <>
      <SummaryField label={t('vehicles.detail.startAt')} value={formatDayWithWeekdayAndTime(period.startAt)} isStrong />
      <SummaryField label={t('vehicles.detail.endAt')} value={formatDayWithWeekdayAndTime(period.endAt)} isStrong />
    </>
  );
}

function SummaryField({ label, value, isStrong }: { label: string; value: string; isStrong?: boolean }): ReactElement {
  return (
    <Row style={styles.field}>
      <Typography variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      <Typography isStrong={isStrong} selectable style={styles.value}>
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  identity: { flex: 1, gap: spacing.xxs },
  headerLine: { rowGap: 0 },
  fields: { gap: spacing.xs },
  field: { alignItems: 'baseline' },
  label: { minWidth: 56, flexShrink: 0 },
  value: { flex: 1 },
});
