import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DelegationForm } from '@/components/documents/delegation/DelegationForm';
import { QueryView, Screen } from '@/components/ui';
import { useDelegation } from '@/hooks/documents/useDelegation';

export function DelegationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDelegation();
  return (
    <Screen title={t('documents.delegation.title')}>
      <QueryView query={query} skeleton="form">
        {({ delegation }) => <DelegationForm key={delegation?.delegate.id} delegation={delegation} />}
      </QueryView>
    </Screen>
  );
}
