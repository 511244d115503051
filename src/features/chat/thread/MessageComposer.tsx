import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { InputBar } from '@/components/form/InputBar';
import { IconButton } from '@/components/IconButton';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { ScreenFooter } from '@/components/Screen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDevice } from '@/hooks/useServices';
import { useStoredState } from '@/hooks/useStoredState';
import type { Channel } from '@/services/generated/types.gen';

import type { NewMessage } from '../outbox/Outbox';
import { useOutbox } from '../outbox/useOutbox';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_PICKED_FILE_COUNT = 10;

/** The typed text, which survives leaving the thread and a restart. */
function useDraft(channelId: string) {
  const stored = useStoredState<string>(`chatDraft:${channelId}`);
  const [editedText, setEditedText] = useState<string | null>(null);
  const debouncedText = useDebouncedValue(editedText);
  const saveDraft = useEffectEvent(() => {
    if (editedText !== null) void stored.setValue(editedText || null);
  });
  // The cleanup runs after each pause in typing and when the thread closes.
  useEffect(() => () => saveDraft(), [debouncedText]);
  return [editedText ?? stored.value ?? '', setEditedText] as const;
}

export function MessageComposer({ channel }: { channel: Channel }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const outbox = useOutbox();
  const [draft, setDraft] = useDraft(channel.id);
  const [isAttaching, setIsAttaching] = useState(false);

  function queueMessage(content: Pick<NewMessage, 'text' | 'file'>) {
    const createdAt = new Date().toISOString();
    void outbox.addMessage({
      id: system.createUuid(),
      channelId: channel.id,
      createdAt,
      ...content,
    });
  }

  function sendText(text: string) {
    queueMessage({ text, file: null });
    setDraft('');
  }

  function chooseAttachment() {
    Keyboard.dismiss();
    setIsAttaching(true);
  }

  if (channel.peer?.isActive === false) {
    return (
      <ScreenFooter>
        <AppText variant="small" color="muted" align="center" style={{ flex: 1 }}>
          {t('chat.errors.recipient_deactivated')}
        </AppText>
      </ScreenFooter>
    );
  }
  return (
    <>
      <InputBar
        label={t('chat.thread.input')}
        sendLabel={t('chat.thread.send')}
        value={draft}
        onChangeText={setDraft}
        onSend={sendText}
        maxCharacterCount={MAX_MESSAGE_LENGTH}
        tooLongMessage={t('chat.thread.tooLong', { limit: MAX_MESSAGE_LENGTH })}
        leading={
          <IconButton
            icon="add"
            label={t('chat.thread.attach')}
            requiresNetwork
            onPress={chooseAttachment}
          />
        }
      />
      <MediaSourceSheet
        isOpen={isAttaching}
        onClose={() => setIsAttaching(false)}
        title={t('chat.thread.attach')}
        sources={['camera', 'gallery', 'gif', 'file']}
        limit={MAX_PICKED_FILE_COUNT}
        onPick={(files) => files.forEach((file) => queueMessage({ text: '', file }))}
      />
    </>
  );
}
