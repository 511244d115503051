import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { getVisibleData, QueryFallback, type QueryState } from '@/components/QueryView';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useLocalClockEvents } from '@/features/clock/useLocalClockEvents';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useNow';
import type { DailyLog } from '@/services/generated/types.gen';

import { CorrectionRow } from '../corrections/CorrectionRow';
import { useAttendanceText } from '../useAttendanceText';
import { DayNotices } from './DayNotices';
import { DayTotals } from './DayTotals';
import { EventTimeline } from './EventTimeline';
import { mergeLogEntries } from './logEntries';

type DayLogProps = { query: QueryState<DailyLog>; date: string; isOwn: boolean };

/** The content of one day. Events that are only on this phone show without `query.data` too. */
export function DayLog({ query, date, isOwn }: DayLogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShifts } = useAttendanceText();
  const isOnline = useIsOnline();
  const today = useToday();
  const { queuedEvents, refusedEvents } = useLocalClockEvents();
  const log = getVisibleData(query);
  const localEvents = isOwn ? [...refusedEvents, ...queuedEvents] : [];
  const entries = mergeLogEntries(
    log?.clockEvents ?? [],
    localEvents.filter((event) => event.date === date),
  );
  const timeline = entries.length > 0 && <EventTimeline entries={entries} date={date} />;

  if (!log && timeline && !isOnline) {
    return (
      <>
        {timeline}
        <Notice tone="neutral" icon="cloud-offline-outline" title={t('attendance.log.partial')} />
      </>
    );
  }
  if (!log) {
    return (
      <>
        {timeline}
        <QueryFallback
          isCompact
          query={query}
          skeleton={
            <>
              <SkeletonBlock height={76} />
              <SkeletonRows rowCount={2} />
            </>
          }
        />
      </>
    );
  }

  const hasQueuedEvents = entries.some(
    (entry) => entry.kind === 'local' && entry.event.refusalCode === null,
  );
  // A refused event has a button of its own, which prefills the correction with its time.
  const canRequestCorrection =
    isOwn && date <= today && !refusedEvents.some((event) => event.date === date);
  return (
    <>
      <DayNotices log={log} isOwn={isOwn} hasQueuedEvents={hasQueuedEvents} />
      <DayTotals day={log.day} hasQueuedEvents={hasQueuedEvents} />
      <SectionLabel
        label={
          log.shifts.length > 0
            ? t('attendance.log.shift', { times: formatShifts(log.shifts) })
            : t('attendance.noShift')
        }
      />
      {timeline || (
        <RowCard>
          <ListRow
            leading={<IconTile icon="time-outline" tone="neutral" />}
            title={t(date < today ? 'attendance.log.empty' : 'attendance.log.emptyYet')}
            subtitle={log.shifts[0]?.site.name}
          />
        </RowCard>
      )}
      {log.corrections.length > 0 && (
        <>
          <SectionLabel label={t('attendance.corrections.section')} />
          <RowCard>
            {log.corrections.map((correction) => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowCard>
        </>
      )}
      {canRequestCorrection && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('attendance.form.title')}
          requiresNetwork
          onPress={() => navigation.navigate('NewCorrection', { date })}
        />
      )}
    </>
  );
}
