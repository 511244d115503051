import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';

export type FieldProps = { label: string; error?: string; hint?: string };

/** The label above a control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useSpokenMessage(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors, tones, fonts }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: {
    borderColor: tones.danger.foreground,
    boxShadow: `0 0 0 1px ${tones.danger.foreground}`,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
}));
