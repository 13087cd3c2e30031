import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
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
        <ListRow
          key={option.value}
          title={option.label}
          selection={{ role: 'radio', isSelected: option.value === value }}
          trailing={<SelectionMark isSelected={option.value === value} />}
          onPress={() => selectOption(option.value)}
        />
      ))}
    </BottomSheet>
  );
}
