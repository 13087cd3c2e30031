import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HandoverForm } from '@/components/directory/HandoverForm';
import { QueryView, Screen } from '@/components/ui';
import { useHandoverPreview } from '@/hooks/directory/useHandover';
import type { StackScreenProps } from '@/types/navigation';

export function HandoverScreen({ route }: StackScreenProps<'Handover'>): ReactElement {
  const { t } = useTranslation();
  const { personId, successorName, successorPhone } = route.params;
  const query = useHandoverPreview(personId);
  return (
    <Screen kind="form" title={t('directory.handover.title')}>
      <QueryView query={query} skeleton="form">
        {(preview) => <HandoverForm preview={preview} initialName={successorName} initialPhone={successorPhone} />}
      </QueryView>
    </Screen>
  );
}
