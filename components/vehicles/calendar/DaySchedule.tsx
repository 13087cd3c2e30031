import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ScrollContent, Section } from '@/components/ui';
import type { Refetch } from '@/components/ui/useRefreshControl';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import type { VehicleSchedule } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { getAxisPercent, getDayBlocks, getHourOfDay, getTimelineAxis } from '@/utils/vehicles/timeline';

import { SelectedRequestPanel } from './SelectedRequestPanel';
import { TimelineLegend } from './TimelineLegend';
import { TimelineRuler } from './TimelineRuler';
import { VehicleTimeline } from './VehicleTimeline';

interface DayScheduleProps {
  date: string;
  schedules: VehicleSchedule[];
  onRefresh: Refetch;
}

export function DaySchedule({ date, schedules, onRefresh }: DayScheduleProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDay } = useDateFormatter();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string>();

  const blocks = schedules.flatMap((schedule) => getDayBlocks(schedule.requests, date));
  const requests = blocks.map((block) => block.request);
  const selectedRequest = requests.find((request) => request.id === selectedId) ?? requests[0];
  const axis = getTimelineAxis(blocks);
  const currentHour = getHourOfDay(now, date);
  const isNowVisible = currentHour >= axis.startHour && currentHour <= axis.endHour;
  const nowPercent = isNowVisible ? getAxisPercent(currentHour, axis) : null;

  return (
    <>
      <View style={styles.timelines}>
        <ScrollContent onRefresh={onRefresh}>
          <Section
            title={formatFullDay(date)}
            color="textPrimary"
            trailing={joinDetails(
              t('vehicles.vehicleCount', { count: schedules.length }),
              t('vehicles.requestCount', { count: requests.length }),
            )}
          >
            <Card style={styles.card}>
              <TimelineRuler axis={axis} nowPercent={nowPercent} />
              {schedules.map((schedule) => (
                <VehicleTimeline
                  key={schedule.vehicle.id}
                  schedule={schedule}
                  date={date}
                  axis={axis}
                  nowPercent={nowPercent}
                  selectedId={selectedRequest?.id}
                  onSelect={setSelectedId}
                />
              ))}
              <TimelineLegend now={isNowVisible ? now : null} />
            </Card>
          </Section>
        </ScrollContent>
      </View>
      {selectedRequest && (
        <SelectedRequestPanel request={selectedRequest} dayRequests={requests} date={date} onSelect={setSelectedId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timelines: { flexShrink: 1 },
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
});
