import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, ListCard, SectionHeader, TextButton, Touchable, Typography } from '@/components/ui';
import { ContactRow } from '@/components/vehicles/ContactRow';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { usePeriodFormatter } from '@/hooks/vehicles/usePeriodFormatter';
import type { VehicleRequestResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

interface SelectedRequestPanelProps {
  request: VehicleRequestResponse;
  dayRequests: VehicleRequestResponse[];
  date: string;
  onSelect: (requestId: string) => void;
}

/** Stays below the scrolling timelines. Its "next" button reaches blocks that are too narrow to press. */
export function SelectedRequestPanel({
  request,
  dayRequests,
  date,
  onSelect,
}: SelectedRequestPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatTimeRange } = usePeriodFormatter();
  const nextRequest = dayRequests[(dayRequests.indexOf(request) + 1) % dayRequests.length] ?? request;
  return (
    <ScrollView
      style={[styles.panel, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <SectionHeader
        title={t('vehicles.calendar.selectedRequest')}
        subtitle={request.vehicle?.plate}
        trailing={
          nextRequest !== request && (
            <TextButton label={t('vehicles.calendar.next')} onPress={() => onSelect(nextRequest.id)} />
          )
        }
      />
      <ListCard>
        <Touchable
          onPress={() => navigation.navigate('VehicleRequestDetail', { requestId: request.id })}
          style={styles.row}
        >
          <View style={styles.text}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {joinDetails(formatTimeRange(request, date), request.destination)}
            </Typography>
            <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {joinDetails(
                request.requester.name,
                t('common.personCount', { count: request.passengers }),
                request.purpose,
              )}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
        {request.driver && <ContactRow contact={request.driver.person} relation="driver" />}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large system text, an unbounded panel would leave no space for the timelines.
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  text: { flex: 1 },
});
