import { View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { type ForegroundProps, useForegroundColor } from './AppText';

type ProgressBarProps = ForegroundProps & { fraction: number; isOnHero?: boolean };

/** Decorative: the figures that it illustrates stand beside it as text. */
export function ProgressBar({ fraction, isOnHero, color = 'accent', tone }: ProgressBarProps) {
  const { colors } = useTheme();
  const barColor = useForegroundColor({ color, tone });
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  const shape = { height: 6, borderRadius: radius.pill };
  return (
    <View
      aria-hidden
      style={[shape, { backgroundColor: isOnHero ? colors.heroFill : colors.fill }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: barColor }]} />
    </View>
  );
}
