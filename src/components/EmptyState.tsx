import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  const { tones } = useTheme();
  const haloColor = { backgroundColor: tones[tone].background };
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, styles.outerHalo, haloColor]} />
        <View style={[styles.halo, styles.innerHalo, haloColor]} />
        <IconTile icon={icon} tone={tone} size={72} />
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

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingTop: 48 },
  illustration: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  halo: { position: 'absolute', borderRadius: radius.pill },
  outerHalo: { width: 148, height: 148, opacity: 0.25 },
  innerHalo: { width: 112, height: 112, opacity: 0.35 },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
