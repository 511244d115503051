import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LanguagePicker } from '@/features/auth/LanguagePicker';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { choosePreferences } from '@/store/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  return (
    <Screen title={t('profile.title')}>
      <ScrollContent>
        <SectionLabel label={t('profile.theme')} />
        <SegmentedControl
          label={t('profile.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={(value) => dispatch(choosePreferences({ theme: value }))}
        />
        <SectionLabel label={t('auth.language')} />
        <LanguagePicker />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
