import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** Marks the nesting level of a sub-department's row. */
export function DepartmentIndent({ depth }: { depth: number }): ReactElement | null {
  if (depth === 0) {
    return null;
  }
  return (
    <View style={{ marginLeft: (depth - 1) * spacing.lg }}>
      <Icon name="return-down-forward" size={16} color="controlBorder" />
    </View>
  );
}
