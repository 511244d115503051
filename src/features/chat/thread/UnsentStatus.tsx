import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { sizes, spacing } from '@/theme';

import { isConnectionError, type UnsentMessage } from '../outbox/Outbox';
import { useOutbox } from '../outbox/useOutbox';

function UploadProgress({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const fraction = message.upload ? 1 : message.uploadFraction;
  return (
    <Row justify="flex-end" style={styles.actions}>
      <Column gap="xs" style={styles.progress}>
        <AppText variant="small" color="muted" align="right">
          {t('chat.thread.uploading', { percent: Math.round(fraction * 100) })}
        </AppText>
        <ProgressBar fraction={fraction} />
      </Column>
      <IconButton
        variant="plain"
        icon="close-circle-outline"
        label={t('common.cancel')}
        isDisabled={message.upload !== null}
        onPress={() => outbox.removeMessage(message.id)}
      />
    </Row>
  );
}

function SendFailure({ message, errorCode }: { message: UnsentMessage; errorCode: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { translateCode } = useErrorMessages(
    errorCode.startsWith('file_') || errorCode.startsWith('image_') ? 'media' : 'chat',
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const label = `${t('chat.thread.notSent')} · ${t('common.retry')}`;
  useSpokenMessage(t('chat.thread.notSent'));

  return (
    <Column align="flex-end">
      <Row style={styles.actions}>
        <Touchable
          aria-label={label}
          onPress={() => outbox.retryMessage(message.id)}
          style={styles.retry}
        >
          <Icon name="alert-circle" size={16} tone="danger" />
          <AppText variant="smallStrong" tone="danger">
            {label}
          </AppText>
        </Touchable>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('chat.thread.deleteUnsent')}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {!isConnectionError(errorCode) && (
        <AppText variant="small" tone="danger" align="right">
          {translateCode(errorCode)}
        </AppText>
      )}
      <ConfirmSheet
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
        icon="trash-outline"
        tone="danger"
        title={t('chat.thread.deleteUnsentTitle')}
        confirm={{
          label: t('common.delete'),
          variant: 'danger',
          onPress: () => outbox.removeMessage(message.id),
        }}
      />
    </Column>
  );
}

/** What stands below the bubble of a message that the server has not confirmed. */
export function UnsentStatus({ message }: { message: UnsentMessage }) {
  if (message.errorCode) return <SendFailure message={message} errorCode={message.errorCode} />;
  return message.file && <UploadProgress message={message} />;
}

const styles = StyleSheet.create({
  progress: { width: 140 },
  actions: { marginRight: -spacing.sm },
  retry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
