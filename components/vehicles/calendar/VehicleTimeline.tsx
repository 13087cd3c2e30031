import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Touchable, Typography } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { usePeriodFormatter } from '@/hooks/vehicles/usePeriodFormatter';
import type { VehicleSchedule } from '@/services/api/generated';
import { toIsoDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getRequestStatus } from '@/utils/vehicles/requestStatus';
import { getAxisPercent, getDayBlocks, type TimelineAxis } from '@/utils/vehicles/timeline';

import { BLOCK_COLORS } from './blockColors';

// A narrower block cannot fit one character of its label on a 320-point screen.
const MIN_LABELLED_WIDTH_PERCENT = 7;

interface VehicleTimelineProps {
  schedule: VehicleSchedule;
  date: string;
  axis: TimelineAxis;
  nowPercent: number | null;
  selectedId: string | undefined;
  onSelect: (requestId: string) => void;
}

export function VehicleTimeline({
  schedule,
  date,
  axis,
  nowPercent,
  selectedId,
  onSelect,
}: VehicleTimelineProps): ReactElement {
  const { colors } = useTheme();
  const { formatTimeRange } = usePeriodFormatter();
  return (
    <View style={styles.timeline}>
      <TimelineHeader schedule={schedule} date={date} />
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {nowPercent !== null && (
          <View style={[styles.nowLine, { left: `${nowPercent}%`, backgroundColor: colors.error }]} />
        )}
        {getDayBlocks(schedule.requests, date).map(({ request, startHour, endHour }) => {
          const stateVariant = request.state === 'completed' ? 'completed' : 'approved';
          const tokens = BLOCK_COLORS[request.id === selectedId ? 'selected' : stateVariant];
          const startPercent = getAxisPercent(startHour, axis);
          const widthPercent = getAxisPercent(endHour, axis) - startPercent;
          return (
            <Touchable
              key={request.id}
              aria-label={joinDetails(schedule.vehicle.plate, formatTimeRange(request, date), request.destination)}
              onPress={() => onSelect(request.id)}
              style={[
                styles.block,
                {
                  left: `${startPercent}%`,
                  width: `${widthPercent}%`,
                  backgroundColor: colors[tokens.fill],
                  borderColor: colors[tokens.border],
                },
              ]}
            >
              <Typography
                variant="caption"
                color={tokens.label}
                isStrong
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={1.15}
              >
                {widthPercent >= MIN_LABELLED_WIDTH_PERCENT && request.destination}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function TimelineHeader({ schedule, date }: Pick<VehicleTimelineProps, 'schedule' | 'date'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { vehicle, requests } = schedule;
  const isInUse = requests.some((request) => getRequestStatus(request, now) === 'inProgress');
  return (
    <Row isJustified>
      <Typography variant="bodyStrong">
        {vehicle.plate}
        <Typography
          variant="bodySmall"
          color="textSecondary"
        >{`  ${t('vehicles.seatCount', { count: vehicle.seats })}`}</Typography>
      </Typography>
      {!vehicle.active && <Badge label={t('vehicles.fleet.retired')} />}
      {vehicle.active && date === toIsoDate(now) && (
        <Badge
          label={t(isInUse ? 'vehicles.statuses.inProgress' : 'vehicles.available')}
          tone={isInUse ? 'primary' : 'success'}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  track: { height: sizes.minTouchTarget, borderRadius: radii.small },
  nowLine: { position: 'absolute', top: -spacing.xs, bottom: -spacing.xs, width: 2, marginLeft: -1 },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
