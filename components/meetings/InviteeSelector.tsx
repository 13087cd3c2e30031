import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { ErrorText } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';

import { InviteeStrip } from './InviteeStrip';

interface InviteeSelectorProps {
  personIds: string[];
  errorMessage?: string;
  onChange: (personIds: string[]) => void;
}

export function InviteeSelector({ personIds, errorMessage, onChange }: InviteeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = new Set(personIds);
  const selectedPeople = useDirectory().data?.people.filter((person) => selectedIds.has(person.id)) ?? [];

  return (
    <>
      <InviteeStrip
        title={t('meetings.invitees.title')}
        people={selectedPeople}
        onPress={() => setIsPickerOpen(true)}
      />
      <ErrorText message={errorMessage && personIds.length === 0 ? t('errors.no_invitees') : errorMessage} />
      {isPickerOpen && (
        <PersonPicker
          title={t('meetings.invitees.title')}
          mode="multiple"
          allowsDepartments
          initialPersonIds={personIds}
          onConfirm={(people) => onChange(people.map((person) => person.id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
