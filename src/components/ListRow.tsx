import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  /** A Chip or an amount, in place of `trailing`. In a narrow window it moves below the texts. */
  status?: ReactNode;
  titleVariant?: 'body' | 'bodyStrong' | 'button';
  titleTone?: Tone;
  onPress?: () => void;
};

export function ListRow(props: ListRowProps) {
  const { title, subtitle, leading, status, titleVariant = 'bodyStrong', onPress } = props;
  const isNarrow = useIsNarrowWindow();
  // Large text gets more lines, so that a row shows as many words as at the default size.
  const lineCount = Math.ceil(2 * Math.max(useWindowDimensions().fontScale, 1));
  const trailing = status ?? props.trailing;
  const isStatusBelow = isNarrow && Boolean(status);
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant={titleVariant} tone={props.titleTone} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {isStatusBelow && <View style={styles.status}>{status}</View>}
      </View>
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      {trailing !== undefined && !isStatusBelow && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A longer value is a sentence, which reads better below its label than beside it. */
const MAX_INLINE_VALUE_LENGTH = 40;

/** A label and its value, for a RowCard of facts. */
export function DetailRow({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  if (value.length > MAX_INLINE_VALUE_LENGTH) {
    return (
      <View accessible style={styles.stackedDetailRow}>
        <AppText color="muted">{label}</AppText>
        <AppText tone={tone}>{value}</AppText>
      </View>
    );
  }
  return (
    <View accessible style={[styles.row, styles.detailRow]}>
      <AppText color="muted" style={styles.detailLabel}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" tone={tone} align="right" style={styles.texts}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  detailRow: { minHeight: 46, alignItems: 'flex-start' },
  stackedDetailRow: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detailLabel: { maxWidth: '55%' },
});
