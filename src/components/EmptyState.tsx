import { useWindowDimensions, View } from 'react-native';

import { createStyles, radius, spacing, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

/** Below this window height the top padding shrinks, so that `action` shows without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 720;

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  const { scheme, tones } = useTheme();
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const tint = { backgroundColor: tones[tone].background };
  return (
    <View style={[styles.container, isTall && styles.tallContainer]}>
      <View style={styles.illustration}>
        <View style={[styles.halo, styles.outerHalo, tint]} />
        <View style={[styles.halo, styles.innerHalo, tint]} />
        <View style={[styles.tile, scheme === 'dark' && tint]}>
          <Icon name={icon} tone={tone} size={34} />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  tallContainer: { paddingTop: 64 },
  illustration: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  halo: { position: 'absolute', borderRadius: radius.pill },
  outerHalo: { width: 148, height: 148, opacity: scheme === 'dark' ? 0.25 : 0.45 },
  innerHalo: { width: 116, height: 116, opacity: scheme === 'dark' ? 0.35 : 1 },
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
