import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearableFilterButton } from '@/components/ui';
import { useDeactivatedPeople } from '@/hooks/directory/usePersonAdmin';
import type { PersonResponse } from '@/services/api/generated';

import { PersonPicker } from './PersonPicker';

interface PersonFilterButtonProps {
  selectedName: string | undefined;
  /** Receives undefined when the filter is cleared. */
  onChange: (person: PersonResponse | undefined) => void;
}

/** The person filter of a log. It also offers deactivated people, because their records remain. */
export function PersonFilterButton({ selectedName, onChange }: PersonFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: deactivatedPeople } = useDeactivatedPeople();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ClearableFilterButton
        value={selectedName}
        placeholder={t('common.filters.allPeople')}
        onOpenPicker={() => setIsPickerOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {isPickerOpen && (
        <PersonPicker
          title={t('common.filters.byPerson')}
          mode="single"
          deactivatedPeople={deactivatedPeople}
          onConfirm={([person]) => onChange(person)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
