import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // `activeThumbColor` is react-native-web's name for the colour in the on state.
  const thumbColors = { thumbColor: colors.onPrimary, activeThumbColor: colors.onPrimary };
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          {...thumbColors}
        />
      }
    />
  );
}
