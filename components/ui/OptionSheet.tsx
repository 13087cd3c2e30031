import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import type { OptionProps } from './options';

/** A single choice from a short list. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionProps<Value> & { title: string; onClose: () => void }): ReactElement {
  function selectOption(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose} hasRows>
      {options.map((option) => (
        <RadioRow
          key={option.value}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => selectOption(option.value)}
        />
      ))}
    </BottomSheet>
  );
}
