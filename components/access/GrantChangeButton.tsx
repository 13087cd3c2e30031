import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui';
import { useSetGrants } from '@/hooks/access/useGrants';

interface GrantChangeButtonProps {
  change: 'grant' | 'revoke';
  doorId: string;
  grantedPersonIds: Set<string>;
}

/** Grants or revokes a door for the people and departments that the user picks. */
export function GrantChangeButton({ change, doorId, grantedPersonIds }: GrantChangeButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSetGrants(doorId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const active = change === 'grant';
  return (
    <>
      <Button
        grow={active ? 2 : 1}
        variant={active ? 'primary' : 'destructive'}
        label={t(`access.${change}.action`)}
        isLoading={mutation.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPicker
          title={t(`access.${change}.action`)}
          mode="multiple"
          allowsDepartments
          // After a failed request, the picker reopens with that selection.
          initialPersonIds={mutation.isError ? mutation.variables.personIds : []}
          getDisabledReason={({ id }) =>
            grantedPersonIds.has(id) === active ? t(`access.${change}.disabledReason`) : undefined
          }
          onConfirm={(people) => mutation.mutate({ personIds: people.map(({ id }) => id), active })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
