import { notifyManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { readAccountValue, writeAccountValue } from '@/services/accountStorage';
import type { AppServices } from '@/services/appServices';
import type { Credentials } from '@/services/Credentials';
import type { Message } from '@/services/generated/types.gen';
import { createNetworkError } from '@/services/requestErrors';
import { uploadFile } from '@/services/uploads';

import { storeMessage } from '../threadCache';
import { Outbox, type UnsentMessage } from './Outbox';

const STORAGE_NAME = 'chatOutbox';

const outboxesBySignIn = new WeakMap<Credentials, Outbox>();

function createOutbox(services: AppServices, credentials: Credentials): Outbox {
  const { device, queryClient, session, socket } = services;

  /** A queue that outlives its sign-in must not store or send anything as the next employee. */
  function requireSignIn(): void {
    if (session.credentials !== credentials) throw createNetworkError();
  }

  return new Outbox({
    readMessages: () => readAccountValue<UnsentMessage[]>(STORAGE_NAME),
    async writeMessages(messages) {
      requireSignIn();
      await writeAccountValue(STORAGE_NAME, messages);
    },
    uploadFile(file, options) {
      requireSignIn();
      return uploadFile(services, file, options);
    },
    deleteFile: (file) => void device.files.deleteFile(file.path),
    async sendMessage(request) {
      requireSignIn();
      // Ends the socket's backoff; the message is sent again as soon as it connects.
      if (onlineManager.isOnline()) socket.start();
      storeMessage(queryClient, await socket.emitWithAck<Message>('message:send', request));
    },
  });
}

function getOutbox(services: AppServices): Outbox {
  const { credentials } = services.session;
  if (!credentials) throw new Error('useOutbox() was called while signed out');
  const outbox = outboxesBySignIn.get(credentials) ?? createOutbox(services, credentials);
  outboxesBySignIn.set(credentials, outbox);
  return outbox;
}

/** Returns the signed-in employee's one Outbox. */
export function useOutbox(): Outbox {
  const services = useServices();
  const [outbox] = useState(() => getOutbox(services));
  return outbox;
}

export function useUnsentMessages(channelId: string): UnsentMessage[] {
  const outbox = useOutbox();
  // Scheduled like the thread's query, so that a confirmed message is never missing for a frame.
  const subscribe = useCallback(
    (listener: () => void) => outbox.subscribe(notifyManager.batchCalls(listener)),
    [outbox],
  );
  const messages = useSyncExternalStore(subscribe, outbox.getSnapshot);
  return messages.filter((message) => message.channelId === channelId);
}
