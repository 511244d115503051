import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './Pills';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'text' : 'muted'}
                align="center"
                // A larger word no longer fits a third of the width.
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.input, backgroundColor: colors.fill },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.input - 3,
  },
  selectedSegment: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
