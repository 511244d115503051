import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

type Fonts = Record<'regular' | 'semibold' | 'bold', TextStyle>;

export const INTER_FONTS: Fonts = {
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
};

/** Inter has no Chinese glyphs, and the fallback font would lose the weight. */
export const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

export function createTypography(fonts: Fonts) {
  const numerals: TextStyle = { ...fonts.bold, fontVariant: ['tabular-nums'] };
  return {
    clock: { ...numerals, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
    display: { ...numerals, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
    title: { ...fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
    heading: { ...fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    button: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { ...fonts.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { ...fonts.semibold, fontSize: 15, lineHeight: 21 },
    small: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
    smallStrong: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
    caption: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
    label: {
      ...fonts.bold,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.9,
      textTransform: 'uppercase',
    },
  } satisfies Record<string, TextStyle>;
}

export type Typography = ReturnType<typeof createTypography>;
