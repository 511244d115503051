import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  onClosed?: () => void;
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  confirm: ButtonProps;
  alternative?: ButtonProps;
  cancelLabel?: string;
  /** A field or an error notice, shown above the buttons. */
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, onClose, icon, tone, title, message, confirm, alternative } = props;
  const { t } = useTranslation();
  return (
    <Sheet label={title} isOpen={isOpen} onClose={onClose} onClosed={props.onClosed}>
      <Column align="center" gap="md" style={{ paddingBottom: spacing.xs }}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {props.children}
      <Button {...confirm} />
      {alternative && <Button variant="secondary" {...alternative} />}
      <Button
        variant="secondary"
        label={props.cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
