import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterButton } from './FilterButton';

interface ClearableFilterButtonProps {
  value: string | undefined;
  placeholder: string;
  onOpenPicker: () => void;
  onClear: () => void;
}

/** A press opens the filter's picker, or clears its `value` if it has one. */
export function ClearableFilterButton({
  value,
  placeholder,
  onOpenPicker,
  onClear,
}: ClearableFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  return value ? (
    <FilterButton
      icon="close-circle"
      label={value}
      accessibilityLabel={t('common.filters.clear', { value })}
      onPress={onClear}
    />
  ) : (
    <FilterButton label={placeholder} onPress={onOpenPicker} />
  );
}
