import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useAgencySettings } from '@/hooks/agency/useAgencySettings';

export function UnitPriceCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = useAgencySettings();
  return (
    <ListCard>
      <ListRow
        title={t('sms.usage.unitPrice')}
        value={settings && t('sms.usage.pricePerSegment', { price: settings.smsUnitPrice })}
        onPress={() => navigation.navigate('AgencySettings')}
      />
    </ListCard>
  );
}
