import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListCard, ListRow, Section, SectionHeader, Typography, VirtualListCard } from '@/components/ui';
import type { Refetch } from '@/components/ui/useRefreshControl';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { KindSmsUsage, MeetingSmsUsage, SmsUsageResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

interface UsageListProps {
  usage: SmsUsageResponse;
  header: ReactElement;
  onRefresh: Refetch;
}

/** A month's usage by meeting, followed by the other messages by kind. */
export function UsageList({ usage: { meetings, others }, header, onRefresh }: UsageListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  return (
    <VirtualListCard
      items={meetings}
      query={{ refetch: onRefresh }}
      keyExtractor={(meeting) => meeting.meetingId}
      header={
        <View>
          {header}
          {meetings.length > 0 && (
            <SectionHeader
              title={t('sms.usage.byMeeting')}
              trailing={t('sms.usage.meetingCount', { count: meetings.length })}
            />
          )}
        </View>
      }
      renderRow={(meeting) => (
        <UsageRow
          title={meeting.title}
          day={formatDay(meeting.startAt)}
          usage={meeting}
          onPress={() => navigation.navigate('MeetingTally', { meetingId: meeting.meetingId })}
        />
      )}
      footer={
        others.length > 0 ? (
          <View>
            <SectionHeader title={t('sms.usage.others')} />
            <KindUsageCard usages={others} />
          </View>
        ) : undefined
      }
      emptyState={
        others.length > 0 ? (
          <Section title={t('sms.usage.byKind')}>
            <KindUsageCard usages={others} />
          </Section>
        ) : (
          <EmptyState icon="chatbox-outline" title={t('sms.usage.emptyTitle')} message={t('sms.usage.emptyMessage')} />
        )
      }
    />
  );
}

function KindUsageCard({ usages }: { usages: KindSmsUsage[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {usages.map((usage) => (
        <UsageRow key={usage.kind} title={t(`sms.kinds.${usage.kind}`)} usage={usage} />
      ))}
    </ListCard>
  );
}

interface UsageRowProps {
  title: string;
  day?: string;
  usage: MeetingSmsUsage | KindSmsUsage;
  onPress?: () => void;
}

function UsageRow({ title, day, usage, onPress }: UsageRowProps): ReactElement {
  const { t } = useTranslation();
  const details = joinDetails(
    day,
    t('sms.usage.messageCount', { count: usage.messageCount }),
    t('sms.usage.segmentCount', { count: usage.segmentCount }),
  );
  return (
    <ListRow
      title={title}
      maxTitleLines={2}
      subtitle={details}
      trailing={<Typography variant="bodyStrong">{t('sms.amount', { amount: usage.cost })}</Typography>}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
