import { useState, type ReactElement } from 'react';

import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';
import type { OptionProps } from './options';

/** A row that shows the selected option and opens an `OptionSheet`. */
export function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionProps<Value> & { title: string; icon?: Glyph }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
