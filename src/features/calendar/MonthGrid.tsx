import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, radius, spacing, useTheme } from '@/theme';
import { addDays, getMonth, getMonthRange, getWeekStart, listDates } from '@/utils/dates';

import { type CalendarItem, ITEM_KINDS, KIND_STYLES } from './calendarItems';

const DAYS_PER_WEEK = 7;

function listWeeks(month: string): string[][] {
  const { start, end } = getMonthRange(month);
  const weeks = [];
  for (let monday = getWeekStart(start); monday <= end; monday = addDays(monday, DAYS_PER_WEEK)) {
    weeks.push(listDates(monday, DAYS_PER_WEEK));
  }
  return weeks;
}

function KindDot({ kind }: { kind: CalendarItem['kind'] }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.dot, { backgroundColor: tones[KIND_STYLES[kind].tone].foreground }]} />
  );
}

type MonthGridProps = {
  selectedDate: string;
  today: string;
  items: CalendarItem[];
  onSelect: (date: string) => void;
};

function DayCell({
  date,
  selectedDate,
  today,
  items,
  onSelect,
}: MonthGridProps & { date: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const kinds = ITEM_KINDS.filter((kind) =>
    items.some((item) => item.date === date && item.kind === kind),
  );
  const labels = [
    formatDate(date, 'full'),
    ...(isToday ? [t('common.today')] : []),
    ...kinds.map((kind) => t(`calendar.kinds.${kind}`)),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labels.join(', ')}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.3}
          color={isSelected ? 'onAccent' : 'text'}
          tone={isToday && !isSelected ? 'accent' : undefined}
        >
          {formatDate(date, 'day')}
        </AppText>
      </View>
      <View style={styles.dots}>
        {kinds.map((kind) => (
          <KindDot key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

/** The month of `selectedDate`, Monday first, with a dot for each kind of item on a date. */
export function MonthGrid(props: MonthGridProps) {
  const { formatDate } = useFormatters();
  const month = getMonth(props.selectedDate);
  const weeks = listWeeks(month);

  return (
    <Column role="radiogroup" aria-label={formatDate(month, 'monthYear')}>
      <Row aria-hidden style={{ paddingBottom: spacing.xs }}>
        {weeks[0]?.map((date) => (
          <Column key={date} fill>
            <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'weekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]}>
          {week.map((date) =>
            getMonth(date) === month ? (
              <DayCell key={date} date={date} {...props} />
            ) : (
              <Column key={date} fill />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

/** Hidden from screen readers, for which each date names its kinds. */
export function Legend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {ITEM_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <KindDot kind={kind} />
          <AppText variant="caption" tone={KIND_STYLES[kind].tone}>
            {t(`calendar.legend.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  // The dots are nearer to their own date than to the date below.
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 11 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: tones.accent.background },
  selected: { backgroundColor: colors.accent },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  legend: {
    columnGap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
