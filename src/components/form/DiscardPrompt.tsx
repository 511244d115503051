import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

export type DiscardPromptProps = {
  /** Stays true while saving, unless the input is also in a stored draft. */
  hasUnsavedChanges?: boolean;
  isSaving?: boolean;
  /** Closes the screen. A `goBack` in the mutation's callback would be blocked like the user's. */
  isSaved?: boolean;
  /** The navigation that follows `isSaved`, instead of `goBack`. */
  closeSavedScreen?: () => void;
  onDiscard?: () => void;
};

type BlockedRemoval = { action: NavigationAction; isDuringSave: boolean };

/** Calls `closeScreen` when `shouldClose` is true and the screen is focused. */
function useScreenClosing(shouldClose: boolean, closeScreen: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeIfFocused = useEffectEvent(() => {
    // After a removal that has not been rendered yet, `goBack` would pop the screen beneath.
    if (navigation.isFocused()) (closeScreen ?? navigation.goBack)();
  });
  useEffect(() => {
    if (shouldClose && isFocused) closeIfFocused();
  }, [shouldClose, isFocused]);
}

/**
 * Asks before the back button, Android's back or an iOS swipe closes the screen. A prompt that
 * opened during a save closes when that save ends, so that the form shows its error or closes.
 */
export function DiscardPrompt(props: DiscardPromptProps) {
  const { hasUnsavedChanges = false, isSaving = false, isSaved = false, onDiscard } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedRemoval, setBlockedRemoval] = useState<BlockedRemoval | null>(null);
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);
  // Stays true until the dismissal ends, because iOS can ignore navigation before that.
  const [isSheetPresented, setIsSheetPresented] = useState(false);

  const hasSaveEnded = isSaved || (blockedRemoval?.isDuringSave && !isSaving);
  if (blockedRemoval && hasSaveEnded) setBlockedRemoval(null);
  else if (blockedRemoval && !isSheetPresented) setIsSheetPresented(true);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) =>
    setBlockedRemoval({ action: data.action, isDuringSave: isSaving }),
  );
  useScreenClosing(isSaved && !isSheetPresented, props.closeSavedScreen);

  function confirmDiscard() {
    setConfirmedAction(blockedRemoval?.action ?? null);
    setBlockedRemoval(null);
  }

  function finishDismissal() {
    setIsSheetPresented(false);
    if (!confirmedAction) return;
    setConfirmedAction(null);
    onDiscard?.();
    navigation.dispatch(confirmedAction);
  }

  const textKey = isSaving ? 'common.stillSaving' : 'common.discard';
  return (
    <ConfirmSheet
      isOpen={blockedRemoval !== null}
      onClose={() => setBlockedRemoval(null)}
      onClosed={finishDismissal}
      icon={isSaving ? 'hourglass-outline' : 'trash-outline'}
      tone={isSaving ? 'warning' : 'danger'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirm={{ label: t(`${textKey}.confirm`), variant: 'danger', onPress: confirmDiscard }}
      cancelLabel={t(`${textKey}.cancel`)}
    />
  );
}
