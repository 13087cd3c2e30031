import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, type Glyph, type SheetAction } from '@/components/ui';
import { useAccountAction, type AccountAction } from '@/hooks/directory/usePersonAdmin';
import type { PersonResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

/** A button with a menu for handover, remote sign-out, and deactivation or reactivation. */
export function AccountMenu({ person }: { person: PersonResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const accountAction = useAccountAction(person);
  const { name } = person;

  function createConfirmedAction(action: AccountAction, icon: Glyph): SheetAction {
    const isDestructive = action === 'deactivate';
    async function runAction(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t(`directory.account.${action}.question`, { name }),
        message: t(`directory.account.${action}.consequence`),
        confirmLabel: t(`directory.account.${action}.confirm`),
        isDestructive,
      });
      if (isConfirmed) {
        accountAction.mutate(action);
      }
    }
    return {
      icon,
      label: t(`directory.account.${action}.label`),
      description: t(`directory.account.${action}.hint`),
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
        isLoading={accountAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={name} actions={[handoverAction, ...accountActions]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
