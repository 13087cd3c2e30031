import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Banner, BottomBar, Button, ScrollContent } from '@/components/ui';
import { useUpdatePerson } from '@/hooks/directory/usePersonAdmin';
import { usePersonForm } from '@/hooks/directory/usePersonForm';
import type { PersonCreate, PersonResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';
import { formatPhone } from '@/utils/phone';

import { AccountMenu } from './AccountMenu';
import { PersonFields } from './PersonFields';

export function PersonEditForm({ person }: { person: PersonResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePerson = useUpdatePerson(person.id);
  const { form, handleSubmit, saveCallbacks } = usePersonForm(person);
  const { dirtyFields } = form.formState;
  // Submitted values with a new name, which wait for the user to say whether it is the same person.
  const [renamedValues, setRenamedValues] = useState<PersonCreate | null>(null);

  function confirmPhoneChange(phone: string): Promise<boolean> {
    return requestConfirmation({
      title: t('directory.phoneChange.title'),
      message: t('directory.phoneChange.message', { name: person.name, phone: formatPhone(phone) }),
      confirmLabel: t('directory.phoneChange.confirm'),
    });
  }

  async function saveChanges(values: PersonCreate): Promise<void> {
    if (dirtyFields.phone && person.active && !(await confirmPhoneChange(values.phone))) {
      return;
    }
    // Unedited fields are omitted, so that another administrator's concurrent edit of them is kept.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name as keyof PersonCreate]),
    );
    updatePerson.mutate(changes, saveCallbacks);
  }

  function openHandover({ name, phone }: PersonCreate): void {
    const successorPhone = dirtyFields.phone ? phone : undefined;
    form.resetField('name');
    form.resetField('phone');
    navigation.navigate('Handover', { personId: person.id, successorName: name, successorPhone });
  }

  const submitForm = handleSubmit((values) =>
    values.name === person.name ? saveChanges(values) : setRenamedValues(values),
  );

  return (
    <>
      {!person.active && <Banner isFullWidth text={t('directory.personForm.deactivatedBanner')} />}
      <ScrollContent>
        <PersonFields control={form.control} />
      </ScrollContent>
      <BottomBar>
        <AccountMenu person={person} />
        <Button grow={1} label={t('common.save')} isLoading={updatePerson.isPending} onPress={submitForm} />
      </BottomBar>
      {renamedValues && (
        <ActionSheet
          title={t('directory.nameChange.title')}
          actions={[
            {
              icon: 'create-outline',
              label: t('directory.nameChange.correction'),
              description: t('directory.nameChange.correctionHint', { oldName: person.name, name: renamedValues.name }),
              onPress: () => saveChanges(renamedValues),
            },
            {
              icon: 'swap-horizontal',
              label: t('directory.nameChange.successor'),
              description: t('directory.nameChange.successorHint', { oldName: person.name, name: renamedValues.name }),
              onPress: () => openHandover(renamedValues),
            },
          ]}
          onClose={() => setRenamedValues(null)}
        />
      )}
    </>
  );
}
