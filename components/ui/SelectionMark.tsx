import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function SelectionMark({ isSelected, isDisabled }: { isSelected: boolean; isDisabled?: boolean }): ReactElement {
  if (isSelected) {
    return <Icon name="checkmark-circle" size={26} color={isDisabled ? 'controlBorder' : 'primary'} />;
  }
  return <Icon name={isDisabled ? 'ban-outline' : 'ellipse-outline'} size={26} color="controlBorder" />;
}
