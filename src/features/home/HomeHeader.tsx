import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ScreenTitle } from '@/components/ScreenTitle';
import { Touchable } from '@/components/Touchable';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNow } from '@/hooks/useNow';
import { sizes } from '@/theme';
import { toWallClock } from '@/utils/dates';

function getDayPart(hour: number) {
  if (hour < 12) return 'morning';
  if (hour < 14) return 'midday';
  return hour < 19 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const { name, preferredName } = useEmployee();
  const { formatDate, getCompanyDate, utcOffsetMinutes } = useFormatters();
  const nowMs = useNow();
  const isNarrow = useIsNarrowWindow();
  const date = formatDate(getCompanyDate(nowMs), 'weekdayDayMonth');
  const greeting = t(`home.greetings.${getDayPart(toWallClock(nowMs, utcOffsetMinutes).hour())}`);
  return (
    <>
      <AppText variant="small" color="muted">
        {isNarrow ? date : `${greeting} · ${date}`}
      </AppText>
      <ScreenTitle title={preferredName || name} />
    </>
  );
}

export function HomeActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employee = useEmployee();
  const unreadCount = useHome().data?.notifications.unreadCount;
  return (
    <>
      <IconButton
        icon="notifications-outline"
        label={t('home.links.Notifications')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable
        aria-label={t('home.profileAndSettings')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar person={employee} size={sizes.touchTarget} />
      </Touchable>
    </>
  );
}
