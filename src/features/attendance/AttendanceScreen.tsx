import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { addDays } from '@/utils/dates';

import { RefusedEventsNotice } from './log/RefusedEventsNotice';
import { type Segment, SegmentContent, SEGMENTS, SegmentTabs } from './Segments';

type AttendanceParams = { segment?: Segment; date?: string } | undefined;

const isCalendarDate = (text: string) => /^\d{4}-/.test(text) && addDays(text, 0) === text;

/** Returns today, or the date of a shift that is being worked across midnight. */
function useCurrentBusinessDate(): string {
  const nowMs = useNow();
  const { getCompanyDate } = useFormatters();
  const currentShift = useHome().data?.attendance.shifts.findLast(
    (shift) => Date.parse(shift.startAt) <= nowMs && nowMs <= Date.parse(shift.staleAt),
  );
  return currentShift?.date ?? getCompanyDate(nowMs);
}

export function AttendanceScreen({ route: { params } }: StaticScreenProps<AttendanceParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTeam = useEmployee().role !== 'employee';
  const currentDate = useCurrentBusinessDate();
  // The parameters may come from a link.
  const segment = SEGMENTS.find((name) => name === params?.segment) ?? 'schedule';
  const date = params?.date && isCalendarDate(params.date) ? params.date : currentDate;

  return (
    <Screen
      title={t('common.tabs.Attendance')}
      hasBackButton={false}
      actions={
        hasTeam && (
          <Pill
            icon="people-outline"
            label={t('attendance.team.title')}
            onPress={() => navigation.navigate('Team')}
          />
        )
      }
      toolbar={
        <>
          <SegmentTabs
            value={segment}
            onChange={(newSegment) =>
              navigation.setParams({ segment: newSegment, date: undefined })
            }
          />
          <RefusedEventsNotice
            visibleDate={segment === 'log' ? date : undefined}
            onOpenDate={(newDate) => navigation.setParams({ segment: 'log', date: newDate })}
          />
        </>
      }
    >
      <SegmentContent
        segment={segment}
        date={date}
        onDateChange={(newDate) => navigation.setParams({ date: newDate })}
      />
    </Screen>
  );
}
