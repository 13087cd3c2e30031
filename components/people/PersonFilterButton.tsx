import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearableFilterButton } from '@/components/ui';
import type { PersonResponse } from '@/services/api/generated';

import { PersonPicker } from './PersonPicker';

interface PersonFilterButtonProps {
  selectedName: string | undefined;
  /** Receives undefined when the filter is cleared. */
  onChange: (person: PersonResponse | undefined) => void;
}

export function PersonFilterButton({ selectedName, onChange }: PersonFilterButtonProps): ReactElement {
  const { t } = useTranslation();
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
          onConfirm={([person]) => onChange(person)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
