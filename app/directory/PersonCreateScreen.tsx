import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFields } from '@/components/directory/PersonFields';
import { BottomBar, Button, Screen, ScrollContent } from '@/components/ui';
import { useCreatePerson } from '@/hooks/directory/usePersonAdmin';
import { usePersonForm } from '@/hooks/directory/usePersonForm';

export function PersonCreateScreen(): ReactElement {
  const { t } = useTranslation();
  const createPerson = useCreatePerson();
  const { form, handleSubmit, saveCallbacks } = usePersonForm();
  const submitForm = handleSubmit((values) => createPerson.mutate(values, saveCallbacks));
  return (
    <Screen kind="form" title={t('directory.personForm.createTitle')}>
      <ScrollContent>
        <PersonFields control={form.control} />
      </ScrollContent>
      <BottomBar>
        <Button grow={1} label={t('common.save')} isLoading={createPerson.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
