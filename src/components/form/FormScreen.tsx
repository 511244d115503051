import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Notice } from '../Notice';
import { Screen, ScreenFooter, type ScreenProps } from '../Screen';
import { Column, Row } from '../Stack';
import { DiscardPrompt, type DiscardPromptProps } from './DiscardPrompt';

/** Route options of a screen that renders FormScreen. */
export const FORM_SCREEN_OPTIONS = { presentation: 'fullScreenModal' } as const;

type FormScreenProps = Omit<ScreenProps, 'footer'> &
  DiscardPromptProps & {
    /** The footer's buttons, which stay above the keyboard. */
    buttons: ReactNode;
    /** A failure that belongs to no field. It is shown above the buttons. */
    error?: string;
    /** Locks the fields, because an edit would be missing from the values that are being sent. */
    isSaving?: boolean;
  };

export function FormScreen(props: FormScreenProps) {
  const {
    buttons,
    error,
    isSaving,
    isSaved,
    hasUnsavedChanges,
    closeSavedScreen,
    onDiscard,
    children,
    ...screenProps
  } = props;
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (isSaving) Keyboard.dismiss();
  }, [isSaving]);

  const footer = (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <ScreenFooter>
        <Column fill gap="md">
          {error ? <Notice isAlert tone="danger" title={error} /> : null}
          <Row gap="md" align="stretch">
            {buttons}
          </Row>
        </Column>
      </ScreenFooter>
    </KeyboardStickyView>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.fields, isSaving && styles.lockedFields]}>{children}</View>
      </KeyboardAwareScrollView>
      <DiscardPrompt
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isSaving}
        isSaved={isSaved}
        closeSavedScreen={closeSavedScreen}
        onDiscard={onDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  fields: { gap: 14 },
  lockedFields: { pointerEvents: 'none' },
});
