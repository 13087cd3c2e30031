import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, EmptyState, PeriodStepper, QueryView, Screen, ScrollContent } from '@/components/ui';
import { UsageTotals } from '@/components/vehicles/UsageTotals';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useVehicleUsage, useVehicleUsageExport } from '@/hooks/vehicles/useVehicleUsage';
import { shiftIsoMonth } from '@/utils/dates';

export function VehicleUsageScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = shiftIsoMonth(useNow(), monthOffset);
  const query = useVehicleUsage(month);
  const { exportFile, isExporting } = useVehicleUsageExport(month);
  return (
    <Screen
      title={t('vehicles.usage.title')}
      toolbar={
        <PeriodStepper
          unit="month"
          label={formatMonth(month)}
          hasNext={monthOffset < 0}
          onStep={(direction) => setMonthOffset(monthOffset + direction)}
        />
      }
    >
      <QueryView query={query} skeleton="detail">
        {(usage) =>
          usage.requestCount > 0 ? (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <UsageTotals usage={usage} />
              </ScrollContent>
              <BottomBar>
                <Button
                  label={t('vehicles.usage.export')}
                  icon="download-outline"
                  grow={1}
                  isLoading={isExporting}
                  onPress={exportFile}
                />
              </BottomBar>
            </>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('vehicles.usage.empty')}
              message={t('vehicles.usage.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
