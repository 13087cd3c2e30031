import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';

import { BottomSheet } from './BottomSheet';
import { Icon, type Glyph } from './Icon';
import { ListRow } from './ListRow';

// iOS ignores a request to present a picker or another modal while this one is being dismissed.
export const DISMISSAL_DELAY_MS = 150;

export interface SheetAction {
  label: string;
  description?: string;
  icon: Glyph;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function getIconColor({ isDisabled, isDestructive }: SheetAction): ColorToken {
  if (isDisabled) {
    return 'textSecondary';
  }
  return isDestructive ? 'error' : 'primaryText';
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}): ReactElement {
  function selectAction(action: SheetAction): void {
    onClose();
    setTimeout(action.onPress, DISMISSAL_DELAY_MS);
  }

  return (
    <BottomSheet title={title} onClose={onClose} hasRows>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'error' : undefined}
          subtitle={action.description}
          leading={<Icon name={action.icon} size={22} color={getIconColor(action)} />}
          hasChevron={false}
          isDisabled={action.isDisabled}
          onPress={() => selectAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
