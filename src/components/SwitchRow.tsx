import type { ComponentProps } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme';

import { ListRow } from './ListRow';

type SwitchRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // React Native's Switch does not pass `aria-label` to the native view.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          ios_backgroundColor={colors.controlBorder}
        />
      }
    />
  );
}
