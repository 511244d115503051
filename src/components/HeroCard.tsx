import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

/** Text inside it takes the colours `onHero` and `onHeroMuted`. */
export function HeroCard({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ padding: spacing.xl, borderRadius: radius.hero, gap: spacing.xs }, style]}
      {...props}
    />
  );
}
