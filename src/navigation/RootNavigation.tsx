import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockScreen } from '@/features/auth/UnlockScreen';
import { ClockQueueProvider } from '@/features/clock/ClockQueueProvider';
import { useAppSelector } from '@/hooks/useAppSelector';
import { EmployeeContext } from '@/hooks/useEmployee';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { useTheme } from '@/theme';

import { navigationRef } from './navigationRef';
import { SignedInEffects } from './SignedInEffects';
import { OneTimePasswordStack, SignedInStack, SignedOutStack } from './stacks';

const SignedInNavigation = createStaticNavigation(SignedInStack);
const SignedOutNavigation = createStaticNavigation(SignedOutStack);
const OneTimePasswordNavigation = createStaticNavigation(OneTimePasswordStack);

// initialRouteName puts the tabs beneath a deep-linked screen, so that Back has somewhere to go.
const LINKING = { enabled: true, prefixes: ['rakan://'], config: { initialRouteName: 'Tabs' } };

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** A deep link that launches the app opens once the user has signed in or unlocked. */
export function RootNavigation() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const status = useAppSelector((state) => state.session.status);
  const employee = useAppSelector((state) => state.session.employee);
  // Spoken here, because every mounted screen has an Offline banner of its own.
  useSpokenMessage(isOnline ? undefined : t('common.offline.title'));

  useEffect(() => {
    if (isOnline) void session.revokeEndedSessions();
  }, [isOnline, session]);

  if (!employee || status === 'passwordRequired') return <SignedOutNavigation theme={theme} />;

  function renderSession() {
    if (status === 'locked') return <UnlockScreen />;
    if (employee?.mustChangePassword) return <OneTimePasswordNavigation theme={theme} />;
    return (
      <ClockQueueProvider>
        <SignedInNavigation ref={navigationRef} theme={theme} linking={LINKING} />
        <SignedInEffects />
      </ClockQueueProvider>
    );
  }

  return <EmployeeContext value={employee}>{renderSession()}</EmployeeContext>;
}
