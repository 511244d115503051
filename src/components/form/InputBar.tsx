import type { ReactNode } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { createStyles, sizes, spacing, useTheme } from '@/theme';
import { countCharacters } from '@/utils/text';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Screen, ScreenFooter, type ScreenProps } from '../Screen';
import { Column, Row } from '../Stack';
import { useFieldStyles } from './Field';

/** A Screen whose `footer` is an InputBar. Its content shrinks so that the bar follows the keyboard. */
export function InputBarScreen(props: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, which the footer includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

type InputBarProps = {
  label: string;
  sendLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text, which is neither empty nor over `maxCharacterCount`. */
  onSend: (text: string) => void;
  /** Longer input is kept, and shows `tooLongMessage`. */
  maxCharacterCount: number;
  tooLongMessage: string;
  error?: string;
  isBusy?: boolean;
  leading?: ReactNode;
};

export function InputBar(props: InputBarProps) {
  const { label, sendLabel, value, onChangeText, onSend, maxCharacterCount, isBusy, leading } =
    props;
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const characterCount = countCharacters(value);
  const excessCount = characterCount - maxCharacterCount;
  const error = excessCount > 0 ? props.tooLongMessage : props.error;
  useSpokenMessage(error);

  return (
    <ScreenFooter>
      <Column fill gap="sm">
        {error ? (
          <Row gap="md" justify="space-between">
            <AppText role="alert" variant="small" tone="danger" style={styles.error}>
              {error}
            </AppText>
            {excessCount > 0 && (
              <AppText variant="smallStrong" tone="danger">
                −{excessCount}
              </AppText>
            )}
          </Row>
        ) : null}
        <Row gap="sm" align="flex-end">
          {leading}
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            value={value}
            onChangeText={onChangeText}
            style={[fieldStyles.input, styles.input]}
          />
          {isBusy ? (
            <View style={styles.spinner}>
              <ActivityIndicator aria-label={sendLabel} color={colors.accent} />
            </View>
          ) : (
            <IconButton
              variant="primary"
              icon="arrow-up"
              label={sendLabel}
              requiresNetwork
              isDisabled={characterCount === 0 || excessCount > 0}
              onPress={() => onSend(value.trim())}
            />
          )}
        </Row>
      </Column>
    </ScreenFooter>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  error: { flexShrink: 1 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 20,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
}));
