import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type PillProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the pill a radio button. Leave it out for a plain action. */
  isSelected?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Pill({ label, onPress, icon, isSelected, onLayout }: PillProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="smallStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export type ChoiceProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** One choice among pills: a row that scrolls to the page's edges, or with `wrap` several rows. */
export function PillGroup<Value>(props: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const { width: windowWidth } = useWindowDimensions();
  const selectedOffset = offsetsByValue[String(props.value)];

  // Keeps the selected pill near the middle, with its neighbours visible.
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - windowWidth / 3, 0) });
  }, [selectedOffset, windowWidth]);

  const group = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, props.wrap && styles.wrap]}
    >
      {props.choices.map(({ value, label, icon }) => (
        <Pill
          key={String(value)}
          label={label}
          icon={icon}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByValue((offsets) => ({ ...offsets, [String(value)]: layout.x }))
          }
        />
      ))}
    </View>
  );
  if (props.wrap) return group;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accent },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
}));
