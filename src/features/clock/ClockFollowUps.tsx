import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useLocalClockEvents } from './useLocalClockEvents';

/** What still needs a correction: a refused event and a forgotten clock-out. */
export function ClockFollowUps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDate, formatDateTime, getCompanyDate } = useFormatters();
  const { translateCode } = useErrorMessages('clock');
  const { refusedEvents } = useLocalClockEvents();
  // The first refusal of a date is the cause of the later ones.
  const refusedEvent = refusedEvents.find(({ date }) => date === refusedEvents.at(-1)?.date);
  const missingClockOut = useHome().data?.attendance.missingClockOut;

  return (
    <>
      {refusedEvent && (
        <Notice
          isAlert
          tone="danger"
          title={translateCode(refusedEvent.refusalCode ?? 'unknown')}
          message={t(`clock.refused.${refusedEvent.type}`, {
            time: formatDateTime(refusedEvent.at),
          })}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Attendance',
              params: { segment: 'log', date: refusedEvent.date },
            })
          }
        />
      )}
      {missingClockOut && isOnline && (
        <Notice
          isAlert
          tone="warning"
          icon="help-circle-outline"
          title={t('clock.missing.title', {
            date: formatDate(
              missingClockOut.endAt ? getCompanyDate(missingClockOut.endAt) : missingClockOut.date,
              'weekdayDayMonth',
            ),
          })}
          message={t('clock.missing.message')}
          onPress={() =>
            navigation.navigate('NewCorrection', {
              ...missingClockOut,
              endAt: missingClockOut.endAt ?? undefined,
              isMissingClockOut: true,
            })
          }
        />
      )}
    </>
  );
}
