import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { radius, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';

type DateTileProps = { date: string; caption?: 'weekday' | 'month'; tone?: Tone };

export function DateTile({ date, caption = 'weekday', tone = 'neutral' }: DateTileProps) {
  const { tones } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.2} style={styles.caption}>
        {formatDate(date, caption)}
      </AppText>
      <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.2} style={styles.day}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  caption: { fontSize: 11, lineHeight: 14 },
  day: { fontSize: 17, lineHeight: 20 },
});
