import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, colorsByScheme, tonesByScheme } from './tokens';
import { createTypography, INTER_FONTS, SYSTEM_FONTS } from './typography';

export { radius, sizes, spacing, type Tone } from './tokens';

export function createTheme(scheme: ColorScheme, { usesSystemFont }: { usesSystemFont: boolean }) {
  const fonts = usesSystemFont ? SYSTEM_FONTS : INTER_FONTS;
  return {
    scheme,
    colors: colorsByScheme[scheme],
    tones: tonesByScheme[scheme],
    fonts,
    typography: createTypography(fonts),
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext(createTheme('light', { usesSystemFont: true }));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
