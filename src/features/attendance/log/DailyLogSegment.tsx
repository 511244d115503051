import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/Button';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { ScrollContent } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { addDays, getWeekStart } from '@/utils/dates';

import { DatePickerButton } from '../DatePickerButton';
import type { SegmentProps } from '../segmentProps';
import { DayLog } from './DayLog';
import { useDailyLog } from './useDailyLog';
import { WeekStrip } from './WeekStrip';

export function DailyLogSegment({ date, onDateChange, employeeId }: SegmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const log = useDailyLog(date, employeeId);
  const weekStart = getWeekStart(date);

  return (
    <ScrollContent onRefresh={log.refetch}>
      <Row gap="sm">
        <Column fill>
          <PeriodSwitcher
            label={formatDateRange(weekStart, addDays(weekStart, 6))}
            onStep={(step) => onDateChange(addDays(date, 7 * step))}
          />
        </Column>
        <DatePickerButton value={date} onChange={onDateChange} />
      </Row>
      <WeekStrip value={date} onChange={onDateChange} />
      <DayLog query={log} date={date} isOwn={!employeeId} />
      {!employeeId && (
        <TextButton
          label={t('attendance.corrections.title')}
          onPress={() => navigation.navigate('Corrections')}
        />
      )}
    </ScrollContent>
  );
}
