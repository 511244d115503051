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
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="trash-outline"
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{ label: t('common.discard.confirm'), variant: 'danger', onPress: discardChanges }}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
