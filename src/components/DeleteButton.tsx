import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

type DeleteButtonProps = {
  label: string;
  title: string;
  message: string;
  isBusy: boolean;
  /** Starts the deletion. The sheet stays open until `onSettled` is called. */
  onConfirm: (options: { onSettled: () => void }) => void;
};

/** A header button that asks before it deletes the screen's record. */
export function DeleteButton({ label, title, message, isBusy, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={label}
        requiresNetwork
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        icon="trash-outline"
        tone="danger"
        title={title}
        message={message}
        confirm={{
          variant: 'danger',
          label: t('common.delete'),
          requiresNetwork: true,
          isBusy,
          onPress: () => onConfirm({ onSettled: closeSheet }),
        }}
      />
    </>
  );
}
