import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { useWeekRowMargin } from '@/hooks/useWeekRowMargin';
import { createStyles, radius, spacing } from '@/theme';
import { getWeekStart, listDates } from '@/utils/dates';

const TILE_INSET = 3;

/** The seven days of the week of `value`. */
export function WeekStrip({
  value,
  onChange,
}: {
  value: string;
  onChange: (date: string) => void;
}) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const marginHorizontal = Math.min(useWeekRowMargin(), -TILE_INSET);

  return (
    <View role="radiogroup" style={[styles.strip, { marginHorizontal }]}>
      {listDates(getWeekStart(value), 7).map((date) => {
        const isSelected = date === value;
        const foreground = isSelected
          ? ({ color: 'onAccent' } as const)
          : ({ tone: date === today ? 'accent' : 'neutral' } as const);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'full')}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.tile, date === today && styles.today, isSelected && styles.selected]}
            >
              <AppText variant="caption" maxFontSizeMultiplier={1.1} {...foreground}>
                {formatDate(date, 'weekday')}
              </AppText>
              <AppText variant="button" maxFontSizeMultiplier={1.2} {...foreground}>
                {formatDate(date, 'day')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  strip: { flexDirection: 'row' },
  touchTarget: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  today: { backgroundColor: tones.accent.background },
  selected: { backgroundColor: colors.accent },
}));
