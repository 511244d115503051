import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabelWithCount } from '@/hooks/useLabelWithCount';
import { createStyles, radius, sizes } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'text',
  primary: 'onAccent',
  plain: 'muted',
  hero: 'onHero',
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'outline', badgeCount = 0 } = props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isDisabled = Boolean(props.isDisabled || (props.requiresNetwork && !isOnline));
  return (
    <Touchable
      aria-label={useLabelWithCount(label, badgeCount)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        variant === 'primary' && styles.primary,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -6, right: -6 },
}));
