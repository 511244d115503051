import { Text, type TextProps } from 'react-native';

import { type Tone, useTheme } from '@/theme';
import type { Colors } from '@/theme/tokens';
import type { Typography } from '@/theme/typography';

export type ForegroundProps = {
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

export function useForegroundColor({ color = 'text', tone }: ForegroundProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].foreground : colors[color];
}

type AppTextProps = TextProps &
  ForegroundProps & { variant?: keyof Typography; align?: 'center' | 'right' };

const LARGE_VARIANTS: readonly string[] = ['clock', 'display', 'title'];

export function AppText({ variant = 'body', color, tone, align, style, ...props }: AppTextProps) {
  const { typography } = useTheme();
  const foregroundColor = useForegroundColor({ color, tone });
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[typography[variant], { color: foregroundColor, textAlign: align }, style]}
      {...props}
    />
  );
}
