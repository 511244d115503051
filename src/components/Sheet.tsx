import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';

const SLIDE_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 120 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out' as const,
};

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /**
   * Called once the sheet has left the screen. Open or close a form here, because iOS can ignore
   * that while it dismisses the sheet.
   */
  onClosed?: () => void;
  title?: string;
  /** The accessible name of a sheet that draws its own heading. */
  label?: string;
  children: ReactNode;
};

/** Only on iOS is a Modal's dismissal asynchronous and reported by `onDismiss`. */
function useImmediateDismissal(isOpen: boolean, onClosed: (() => void) | undefined): void {
  const wasOpen = useRef(isOpen);
  const handleClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasOpen.current && !isOpen && Platform.OS !== 'ios') handleClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);
}

/** A bottom sheet for a choice or a confirmation. The backdrop and Android's back close it. */
export function Sheet({ isOpen, onClose, onClosed, title, label, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useImmediateDismissal(isOpen, onClosed);
  // An unmounted Modal would report no dismissal.
  if (!isOpen && !onClosed) return null;

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
      aria-label={label ?? title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { marginTop: top + spacing.xxl },
            !isMotionReduced && SLIDE_ANIMATION,
          ]}
        >
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
          >
            {title ? (
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
