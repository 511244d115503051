import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, type ChipProps } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createStyles, sizes, spacing, type Tone } from '@/theme';

export const EVENT_MARKERS = {
  in: { icon: 'log-in-outline', tone: 'success' },
  out: { icon: 'log-out-outline', tone: 'neutral' },
  problem: { icon: 'alert', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type TimelineRowProps = {
  marker: keyof typeof EVENT_MARKERS;
  title: string;
  detail: string;
  chips: ChipProps[];
  isLast: boolean;
  onPress?: () => void;
  /** Buttons below the text. */
  children?: ReactNode;
};

export function TimelineRow(props: TimelineRowProps) {
  const { marker, title, detail, chips, isLast, onPress, children } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const chipRow = chips.length > 0 && (
    <Row wrap gap="xs" style={[styles.chips, isNarrow && styles.chipsBelow]}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </Row>
  );
  const content = (
    <Row gap="md" align="stretch" style={styles.row}>
      <Column align="center">
        <IconTile isRound size={30} {...EVENT_MARKERS[marker]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <Row wrap justify="space-between" style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          {!isNarrow && chipRow}
        </Row>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
        {isNarrow && chipRow}
        {children}
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.touchTarget },
  connector: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
  heading: { columnGap: spacing.sm, rowGap: 2 },
  chips: { flexShrink: 1 },
  chipsBelow: { paddingTop: spacing.xs },
}));
