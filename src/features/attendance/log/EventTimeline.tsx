import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { ChipProps } from '@/components/Chip';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClockEvent } from '@/services/generated/types.gen';

import { joinDetails, useAttendanceText } from '../useAttendanceText';
import { getEntryPeriod, type LogEntry } from './logEntries';
import { RefusedEventActions } from './RefusedEventActions';
import { TimelineRow } from './TimelineRow';

export function EventTimeline({ entries, date }: { entries: LogEntry[]; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, getCompanyDate } = useFormatters();
  const { describeLocation, formatDayOf, formatLateness } = useAttendanceText();

  function listChips(event: ClockEvent): ChipProps[] {
    if (event.isReplaced) return [{ label: t('attendance.log.replaced') }];
    const chips: ChipProps[] = event.flags
      .filter((flag) => flag !== 'auto_closed')
      .map((flag) => ({
        tone: flag === 'unscheduled' ? 'neutral' : 'danger',
        label: t(`attendance.flags.${flag}.label`),
      }));
    return event.lateMinutes > 0
      ? [{ tone: 'warning', label: formatLateness(event.lateMinutes) }, ...chips]
      : chips;
  }

  function renderEntry(entry: LogEntry, index: number) {
    const { id, type, at } = entry.event;
    const otherDay = getCompanyDate(at) !== date && formatDayOf(at);
    const rowProps = {
      title: joinDetails(t(`attendance.clocked.${type}`), formatTime(at)),
      isLast: index === entries.length - 1,
    };

    if (entry.kind === 'stored') {
      const { event } = entry;
      // The time of an automatic "out" is that of the next "in", not when the employee left.
      return event.flags.includes('auto_closed') ? (
        <TimelineRow
          key={id}
          {...rowProps}
          marker={event.isReplaced ? 'out' : 'problem'}
          title={t('attendance.log.noClockOut')}
          detail={t('attendance.flags.auto_closed.description')}
          chips={listChips(event)}
        />
      ) : (
        <TimelineRow
          key={id}
          {...rowProps}
          marker={type}
          detail={joinDetails(
            otherDay,
            describeLocation(event),
            event.source === 'queued' && t('attendance.event.recordedOffline'),
          )}
          chips={listChips(event)}
          onPress={() => navigation.navigate('ClockEvent', { id })}
        />
      );
    }

    const { refusalCode } = entry.event;
    if (refusalCode === null) {
      return (
        <TimelineRow
          key={id}
          {...rowProps}
          marker={type}
          detail={joinDetails(otherDay, t('attendance.log.savedOnPhone'))}
          chips={[
            { tone: 'warning', icon: 'cloud-upload-outline', label: t('attendance.log.queued') },
          ]}
        />
      );
    }
    const reason = t(`attendance.refusals.${refusalCode}`, {
      defaultValue: t('attendance.refusals.unknown'),
    });
    return (
      <TimelineRow
        key={id}
        {...rowProps}
        marker="problem"
        detail={joinDetails(otherDay, reason)}
        chips={[{ tone: 'danger', label: t('attendance.log.notRecorded') }]}
      >
        <RefusedEventActions event={entry.event} period={getEntryPeriod(entries, index)} />
      </TimelineRow>
    );
  }

  return <Card>{entries.map(renderEntry)}</Card>;
}
