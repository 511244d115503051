import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText, type ForegroundProps, useForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'hero' | 'heroSecondary';

const FOREGROUNDS: Record<ButtonVariant, ForegroundProps> = {
  primary: { color: 'onAccent' },
  secondary: { color: 'text' },
  danger: { tone: 'danger' },
  hero: { color: 'heroEnd' },
  heroSecondary: { color: 'onHero' },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the phone is offline. Set it on every write except clocking. */
  requiresNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy = false, style } = props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isDisabled = Boolean(props.isDisabled || (props.requiresNetwork && !isOnline));
  const foreground: ForegroundProps = isDisabled ? { color: 'muted' } : FOREGROUNDS[variant];
  const spinnerColor = useForegroundColor(foreground);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.secondary, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={22} {...foreground} />
      )}
      <AppText
        variant={variant === 'hero' ? 'heading' : 'button'}
        align="center"
        // Larger labels no longer fit side by side in a footer.
        maxFontSizeMultiplier={1.4}
        style={styles.label}
        {...foreground}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  style,
}: Pick<ButtonProps, 'label' | 'onPress' | 'style'>) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.textButton, style]}>
      <AppText
        variant="smallStrong"
        tone="accent"
        maxFontSizeMultiplier={1.4}
        style={styles.textButtonLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: tones.danger.background },
  hero: { backgroundColor: colors.onHero, minHeight: sizes.clockButton },
  heroSecondary: { backgroundColor: colors.heroFill, minHeight: sizes.touchTarget },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButtonLabel: { fontSize: 14 },
}));
