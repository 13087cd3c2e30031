import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonEditForm } from '@/components/directory/PersonEditForm';
import { QueryView, Screen } from '@/components/ui';
import { usePerson } from '@/hooks/directory/usePersonAdmin';
import type { StackScreenProps } from '@/types/navigation';

export function PersonEditScreen({ route }: StackScreenProps<'PersonEdit'>): ReactElement {
  const { t } = useTranslation();
  const query = usePerson(route.params.personId);
  return (
    <Screen kind="form" title={t('directory.personForm.editTitle')}>
      <QueryView query={query} skeleton="form">
        {(person) => <PersonEditForm person={person} />}
      </QueryView>
    </Screen>
  );
}
