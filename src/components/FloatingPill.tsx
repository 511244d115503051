import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type FloatingPillProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

/** A button above a list that leads to its newest items. `style` gives `top` or `bottom`. */
export function FloatingPill({ icon, label, onPress, style }: FloatingPillProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.pill, style]}>
      <Icon name={icon} size={17} color="page" />
      <AppText variant="smallStrong" color="page">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
