import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { spacing } from '@/theme';

import { type LeavePeriod, useLeaveTexts } from './useLeaveTexts';

type PeriodFieldsProps = {
  period: LeavePeriod;
  allowsHalfDay: boolean;
  onChange: (period: LeavePeriod) => void;
};

export function PeriodFields({ period, allowsHalfDay, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const { formatHalfDay, getDateStyle } = useLeaveTexts();
  const { start, end, halfDay } = period;
  const isSingleDate = start === end;
  // The choices stand in the order in which they occur.
  const halves = isSingleDate ? (['am', 'pm'] as const) : (['pm', 'am'] as const);

  function changeStart(newStart: string) {
    onChange({ ...period, start: newStart, end: isSingleDate || end < newStart ? newStart : end });
  }

  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <View style={styles.dateField}>
          <DateField
            label={t('leave.start')}
            dateStyle={getDateStyle(start)}
            value={start}
            onChange={changeStart}
          />
        </View>
        <View style={styles.dateField}>
          <DateField
            label={t('leave.end')}
            dateStyle={getDateStyle(end)}
            value={end}
            minimumDate={start}
            onChange={(newEnd) => onChange({ ...period, end: newEnd })}
          />
        </View>
      </Row>
      {allowsHalfDay && (
        <RowCard>
          <SwitchRow
            title={t('leave.apply.halfDay')}
            value={halfDay !== 'none'}
            onChange={(isOn) => onChange({ ...period, halfDay: isOn ? halves[0] : 'none' })}
          />
          {halfDay !== 'none' && (
            <View style={styles.halves}>
              <SegmentedControl
                label={t('leave.apply.halfDay')}
                value={halfDay}
                choices={halves.map((half) => ({
                  value: half,
                  label: formatHalfDay({ start, end, halfDay: half }) ?? '',
                }))}
                onChange={(half) => onChange({ ...period, halfDay: half })}
              />
            </View>
          )}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone each field takes its own row.
  dateField: { flexGrow: 1, flexBasis: 150 },
  halves: { padding: spacing.md },
});
