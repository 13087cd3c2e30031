import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListCard, ListRow, ProgressBar, Row, Section, StatRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { VehicleUsage } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function UsageTotals({ usage }: { usage: VehicleUsage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxDistanceKm = Math.max(1, ...usage.vehicles.map((total) => total.distanceKm));
  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t('vehicles.usage.requestCount'), value: usage.requestCount },
            { label: t('vehicles.usage.distance'), value: usage.distanceKm, color: 'primaryText' },
          ]}
        />
      </Card>
      {usage.uncompletedCount > 0 && (
        <ListCard>
          <ListRow
            title={t('vehicles.usage.uncompletedCount', { count: usage.uncompletedCount })}
            titleColor="warning"
            subtitle={t('vehicles.usage.uncompletedHint')}
            onPress={() => navigation.navigate('VehicleReviewQueue', { tab: 'approved' })}
          />
        </ListCard>
      )}
      <Section title={t('vehicles.usage.byVehicle')}>
        <ListCard>
          {usage.vehicles.map(({ vehicle, requestCount, distanceKm }) => (
            <View key={vehicle.id} style={styles.row}>
              <Row isJustified wraps>
                <Typography variant="bodyStrong">{vehicle.plate}</Typography>
                <Typography variant="bodySmall" color="textSecondary">
                  {joinDetails(
                    t('vehicles.requestCount', { count: requestCount }),
                    t('vehicles.distance', { distanceKm }),
                  )}
                </Typography>
              </Row>
              <ProgressBar
                isCompact
                segments={[
                  { value: distanceKm, color: 'primary' },
                  { value: maxDistanceKm - distanceKm, color: 'border' },
                ]}
              />
            </View>
          ))}
        </ListCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
});
