import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ChipProps = { label: string; tone?: Tone; icon?: IconName };

/** A status label. For a choice that can be tapped, use Pill. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
