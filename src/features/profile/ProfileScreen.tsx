import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonRows } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { LanguagePicker } from '@/features/auth/LanguagePicker';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useBiometrics } from '@/features/auth/useBiometrics';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDevice } from '@/hooks/useServices';
import { getProfileOptions } from '@/services/generated/@tanstack/react-query.gen';
import { choosePreferences } from '@/store/preferences';
import { spacing } from '@/theme';

import { ProfileDetails } from './ProfileDetails';
import { ProfileHeader } from './ProfileHeader';

const THEMES = ['system', 'light', 'dark'] as const;

function ThemePicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('profile.theme')}
      choices={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
      value={useAppSelector((state) => state.preferences.theme)}
      onChange={(theme) => dispatch(choosePreferences({ theme }))}
    />
  );
}

function SecuritySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAvailable, isEnabled, setEnabled } = useBiometrics();
  return (
    <RowCard>
      <SwitchRow
        title={t('profile.security.biometrics')}
        subtitle={t(
          `profile.security.${isAvailable === false ? 'biometricsUnavailable' : 'biometricsHint'}`,
        )}
        leading={<IconTile icon="finger-print" tone="success" />}
        value={isEnabled}
        // It can always be turned off, also after the last fingerprint was removed.
        isDisabled={!isAvailable && !isEnabled}
        onChange={setEnabled}
      />
      <ListRow
        title={t('auth.change.title')}
        leading={<IconTile icon="key-outline" tone="warning" />}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowCard>
  );
}

/** Only the details need the server, so the settings work offline. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const profile = useQuery(getProfileOptions());
  return (
    <Screen title={t('profile.title')}>
      <ScrollContent onRefresh={profile.refetch}>
        <ProfileHeader />
        <SectionLabel label={t('profile.theme')} />
        <ThemePicker />
        <SectionLabel label={t('auth.language')} />
        <LanguagePicker />
        <QueryView isCompact query={profile} skeleton={<SkeletonRows rowCount={4} />}>
          {(data) => <ProfileDetails profile={data} />}
        </QueryView>
        <SectionLabel label={t('profile.security.title')} />
        <SecuritySettings />
        <Column gap="lg" style={{ paddingTop: spacing.md }}>
          <SignOutButton />
          <AppText variant="small" color="muted" align="center">
            {t('profile.version', { version: system.getAppVersion() })}
          </AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
