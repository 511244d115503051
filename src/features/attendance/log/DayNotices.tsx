import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import type { DailyLog } from '@/services/generated/types.gen';

import { STATUS_STYLES } from '../StatusChip';

type DayNoticesProps = { log: DailyLog; isOwn: boolean; hasQueuedEvents: boolean };

/** What the day's events do not tell: leave, a holiday, an excuse, an absence or a missing "out". */
export function DayNotices({ log, isOwn, hasQueuedEvents }: DayNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const { date, status, leave, holidayNames } = log.day;
  const excuseReason = log.shifts.find((shift) => shift.excuseReason)?.excuseReason;
  const staleSession = log.workSessions.find((session) => session.isStale);
  const isCorrectionPending = log.corrections.some((correction) => correction.status === 'pending');

  function renderProblem() {
    // A queued event may be the one that the server is missing.
    if (hasQueuedEvents || (status !== 'absent' && status !== 'missing_clock_out')) return null;
    const title = t(`attendance.status.${status}`);
    if (isCorrectionPending) {
      return (
        <Notice tone="warning" title={title} message={t('attendance.log.correctionPending')} />
      );
    }
    if (!isOwn || !staleSession) {
      return <Notice tone="danger" title={title} message={t(`attendance.log.problem.${status}`)} />;
    }
    return (
      <Notice
        tone="danger"
        title={title}
        message={t('attendance.log.addClockOut')}
        onPress={() =>
          navigation.navigate('NewCorrection', {
            date,
            startAt: staleSession.startAt,
            isMissingClockOut: true,
          })
        }
      />
    );
  }

  return (
    <>
      {renderProblem()}
      {leave && (
        <Notice
          {...STATUS_STYLES.leave}
          title={leave.typeNames[locale]}
          message={t(`attendance.leavePortion.${leave.portion}`)}
        />
      )}
      {holidayNames && (
        <Notice
          {...STATUS_STYLES.holiday}
          title={holidayNames[locale]}
          message={t('attendance.publicHoliday')}
        />
      )}
      {excuseReason ? (
        <Notice tone="neutral" title={t('attendance.log.excused')} message={excuseReason} />
      ) : null}
    </>
  );
}
