import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/hooks/useAppSelector';
import { FormattersContext } from '@/hooks/useFormatters';
import { useDevice } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';
import { getPhoneLocale } from '@/i18n/locales';
import { createTheme, ThemeContext } from '@/theme';

/** Provides the theme, translations and formatters that follow the stored preferences. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useAppSelector((state) => state.preferences.theme);
  const chosenLocale = useAppSelector((state) => state.preferences.locale);
  const utcOffsetMinutes = useAppSelector((state) => state.session.employee?.utcOffsetMinutes ?? 0);
  const locale = chosenLocale ?? getPhoneLocale(system.getLanguageCodes());
  const scheme = themePreference === 'system' ? systemScheme : themePreference;

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const theme = useMemo(
    () => createTheme(scheme, { usesSystemFont: locale === 'zh' }),
    [scheme, locale],
  );
  const formatters = useMemo(
    () => createFormatters({ t: i18n.t, locale, utcOffsetMinutes }),
    [i18n, locale, utcOffsetMinutes],
  );

  useEffect(() => system.setColorScheme(themePreference), [system, themePreference]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeContext value={theme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
