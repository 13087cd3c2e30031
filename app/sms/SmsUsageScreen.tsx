import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CostChart } from '@/components/sms/CostChart';
import { MonthTotalsCard } from '@/components/sms/MonthTotalsCard';
import { UnitPriceCard } from '@/components/sms/UnitPriceCard';
import { UsageList } from '@/components/sms/UsageList';
import { QueryView, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSmsUsage } from '@/hooks/sms/useSmsUsage';
import { useNow } from '@/hooks/useNow';
import { shiftIsoMonth } from '@/utils/dates';

export function SmsUsageScreen(): ReactElement {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = shiftIsoMonth(useNow(), monthOffset);
  const query = useSmsUsage(month);

  const totalsCard = (
    <MonthTotalsCard
      month={query.data?.month ?? month}
      usage={query.data}
      hasNext={monthOffset < 0}
      onStep={(direction) => setMonthOffset(monthOffset + direction)}
    />
  );

  return (
    <Screen title={t('sms.usage.title')}>
      {/* The stepper stays, so that the user can leave a month that cannot be loaded. */}
      {!query.data && <View style={styles.stepper}>{totalsCard}</View>}
      <QueryView query={query} skeleton="detail">
        {(usage) => (
          <UsageList
            usage={usage}
            onRefresh={query.refetch}
            header={
              <View style={styles.header}>
                {totalsCard}
                <CostChart history={usage.history} selectedMonth={usage.month} />
                <UnitPriceCard />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  header: { gap: spacing.lg, paddingTop: spacing.lg },
});
