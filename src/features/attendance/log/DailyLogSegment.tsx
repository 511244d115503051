import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/Button';
import { ScrollContent } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';

import { DatePickerButton } from '../DatePickerButton';
import type { SegmentProps } from '../segmentProps';
import { WeekSwitcher } from '../WeekSwitcher';
import { DayLog } from './DayLog';
import { useDailyLog } from './useDailyLog';
import { WeekStrip } from './WeekStrip';

export function DailyLogSegment({ date, onDateChange, employeeId }: SegmentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const log = useDailyLog(date, employeeId);

  return (
    <ScrollContent onRefresh={log.refetch}>
      <Row gap="sm">
        <Column fill>
          <WeekSwitcher value={date} onChange={onDateChange} />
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
