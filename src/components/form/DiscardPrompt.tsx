import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

type DiscardPromptProps = { hasUnsavedChanges: boolean; onDiscard?: () => void };

/** Asks before the back button, Android's back or an iOS swipe closes the screen. */
export function DiscardPrompt({ hasUnsavedChanges, onDiscard }: DiscardPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function confirmDiscard() {
    setConfirmedAction(blockedAction);
    setBlockedAction(null);
  }

  function leaveIfConfirmed() {
    if (!confirmedAction) return;
    setConfirmedAction(null);
    onDiscard?.();
    navigation.dispatch(confirmedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onClosed={leaveIfConfirmed}
      icon="trash-outline"
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{ label: t('common.discard.confirm'), variant: 'danger', onPress: confirmDiscard }}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
