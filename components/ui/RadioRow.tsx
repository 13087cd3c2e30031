import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

export function RadioRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      selection={{ role: 'radio', isSelected }}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
