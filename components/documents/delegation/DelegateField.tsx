import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { ListRow } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import type { DelegationUpdate } from '@/services/api/generated';

interface DelegateFieldProps {
  control: Control<DelegationUpdate>;
  initialName: string | undefined;
}

export function DelegateField({ control, initialName }: DelegateFieldProps): ReactElement {
  const { t } = useTranslation();
  const currentPerson = useCurrentPerson();
  const { field, fieldState } = useController({ control, name: 'delegateId' });
  const [name, setName] = useState(initialName);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('documents.delegation.delegate')}
        subtitle={fieldState.error?.message}
        subtitleColor="error"
        value={name ?? t('common.select')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPicker
          title={t('documents.delegation.delegate')}
          mode="single"
          getDisabledReason={({ id }) => (id === currentPerson.id ? t('errors.self_delegation') : undefined)}
          onConfirm={([delegate]) => {
            field.onChange(delegate?.id);
            setName(delegate?.name);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
