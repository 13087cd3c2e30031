import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, type Glyph, type SheetAction } from '@/components/ui';
import { useDeactivatePerson, useReactivatePerson, useSignOutPerson } from '@/hooks/directory/usePersonAdmin';
import type { PersonResponse } from '@/services/api/generated';
import { requestConfirmation, showSuccess } from '@/services/feedback';

/** A button with a menu for handover, remote sign-out, and deactivation or reactivation. */
export function AccountMenu({ person }: { person: PersonResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const mutations = {
    signOut: useSignOutPerson(),
    deactivate: useDeactivatePerson(),
    reactivate: useReactivatePerson(),
  };
  const { name } = person;

  function createConfirmedAction(key: keyof typeof mutations, icon: Glyph): SheetAction {
    const isDestructive = key === 'deactivate';
    async function runAction(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t(`directory.account.${key}.question`, { name }),
        message: t(`directory.account.${key}.consequence`),
        confirmLabel: t(`directory.account.${key}.confirm`),
        isDestructive,
      });
      if (isConfirmed) {
        mutations[key].mutate(person.id, {
          onSuccess: () => showSuccess(t(`directory.account.${key}.done`, { name })),
        });
      }
    }
    return {
      icon,
      label: t(`directory.account.${key}.label`),
      description: t(`directory.account.${key}.hint`),
      isDestructive,
      onPress: runAction,
    };
  }

  const handoverAction: SheetAction = {
    icon: 'swap-horizontal',
    label: t('directory.handover.title'),
    description: t('directory.handover.hint'),
    onPress: () => navigation.navigate('Handover', { personId: person.id }),
  };
  const accountActions = person.active
    ? [
        createConfirmedAction('signOut', 'log-out-outline'),
        createConfirmedAction('deactivate', 'person-remove-outline'),
      ]
    : [createConfirmedAction('reactivate', 'person-add-outline')];

  return (
    <>
      <Button
        variant="secondary"
        label={t('common.more')}
        isLoading={Object.values(mutations).some((mutation) => mutation.isPending)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={name} actions={[handoverAction, ...accountActions]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
