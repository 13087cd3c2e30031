import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useDelegation } from '@/hooks/documents/useDelegation';

export function DelegationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useDelegation();
  return (
    <ListRow
      icon="swap-horizontal-outline"
      title={t('documents.delegation.title')}
      value={data && (data.delegation?.delegate.name ?? t('documents.delegation.none'))}
      onPress={() => navigation.navigate('Delegation')}
    />
  );
}
