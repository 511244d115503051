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

const MAX_FONT_SCALE = 2;
/** Large type, and spaced capitals, would break inside a word at MAX_FONT_SCALE. */
const MAX_FONT_SCALES: Partial<Record<keyof Typography, number>> = {
  clock: 1.3,
  display: 1.3,
  title: 1.3,
  label: 1.5,
};

export function AppText({ variant = 'body', color, tone, align, style, ...props }: AppTextProps) {
  const { typography } = useTheme();
  const foregroundColor = useForegroundColor({ color, tone });
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: foregroundColor, textAlign: align }, style]}
      {...props}
    />
  );
}
