import type { PickedFile } from '@/device/pickers';
import { getApiError, getErrorCode } from '@/services/apiErrors';
import type { MediaFile, NewMessageRequest } from '@/services/generated/types.gen';
import type { TransferOptions } from '@/services/stallTimeout';
import { isRetryableUploadError } from '@/services/uploads';

export type NewMessage = {
  id: string;
  channelId: string;
  createdAt: string;
  /** Empty for a file. */
  text: string;
  file: PickedFile | null;
};

export type UnsentMessage = NewMessage & {
  /** Kept so that a retry does not upload the file again. */
  upload: MediaFile | null;
  uploadFraction: number;
  /** Null while the message waits or is being sent. */
  errorCode: string | null;
};

export type OutboxOptions = {
  readMessages: () => Promise<UnsentMessage[] | null>;
  writeMessages: (messages: UnsentMessage[]) => Promise<void>;
  uploadFile: (file: PickedFile, options: TransferOptions) => Promise<MediaFile>;
  deleteFile: (file: PickedFile) => void;
  sendMessage: (request: NewMessageRequest) => Promise<void>;
};

/** False for a refusal, which the same request would meet again. */
export function isConnectionError(code: string): boolean {
  return isRetryableUploadError(code) || code === 'session_expired';
}

function getSendErrorCode(error: unknown): string {
  const [fieldCodes] = Object.values(getApiError(error)?.fields ?? {});
  return fieldCodes?.[0] ?? getErrorCode(error);
}

/** Files have their own queue, so that a slow upload does not delay the texts after it. */
const getQueueKey = ({ channelId, file }: NewMessage) => `${channelId}:${file ? 'file' : 'text'}`;

function createRequest(
  { id, channelId, text }: NewMessage,
  upload: MediaFile | null,
): NewMessageRequest {
  if (!upload) return { id, channelId, text };
  return { id, channelId, [upload.kind === 'gif' ? 'gifUrl' : 'attachmentUrl']: upload.url };
}

/** Messages that the server has not confirmed. Each queue sends one at a time, oldest first. */
export class Outbox {
  private messages: UnsentMessage[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly activeQueueKeys = new Set<string>();
  private readonly uploadControllers = new Map<string, AbortController>();
  private readonly restoration: Promise<void>;

  constructor(private readonly options: OutboxOptions) {
    this.restoration = this.restoreMessages();
  }

  getSnapshot = (): UnsentMessage[] => this.messages;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async addMessage(message: NewMessage): Promise<void> {
    this.setMessages([
      ...this.messages,
      { ...message, upload: null, uploadFraction: 0, errorCode: null },
    ]);
    await this.saveMessages();
    await this.resume();
  }

  async retryMessage(id: string): Promise<void> {
    this.updateMessage(id, { errorCode: null });
    await this.resume();
  }

  removeMessage(id: string): void {
    const message = this.messages.find((candidate) => candidate.id === id);
    if (!message) return;
    this.uploadControllers.get(id)?.abort();
    this.setMessages(this.messages.filter((other) => other !== message));
    void this.saveMessages();
    if (message.file) this.options.deleteFile(message.file);
  }

  /** Sends every waiting message, and again those that met a connection error. */
  async resume(): Promise<void> {
    await this.restoration;
    for (const { id, errorCode } of this.messages) {
      if (errorCode && isConnectionError(errorCode)) this.updateMessage(id, { errorCode: null });
    }
    const queueKeys = new Set(this.messages.map(getQueueKey));
    await Promise.all([...queueKeys].map((queueKey) => this.sendQueue(queueKey)));
  }

  private async sendQueue(queueKey: string): Promise<void> {
    if (this.activeQueueKeys.has(queueKey)) return;
    this.activeQueueKeys.add(queueKey);
    const listWaiting = () =>
      this.messages.filter((message) => getQueueKey(message) === queueKey && !message.errorCode);

    for (let [message] = listWaiting(); message; [message] = listWaiting()) {
      try {
        await this.sendMessage(message);
        this.removeMessage(message.id);
      } catch (error) {
        const { id } = message;
        // Removing a message aborts its upload, which is no reason to stop the queue.
        if (!this.messages.some((other) => other.id === id)) continue;
        const errorCode = getSendErrorCode(error);
        if (isConnectionError(errorCode)) {
          // The later messages fail too, because they must not arrive before this one.
          listWaiting().forEach((waiting) => this.updateMessage(waiting.id, { errorCode }));
        } else {
          this.updateMessage(id, { errorCode, upload: null });
        }
        void this.saveMessages();
      }
    }
    this.activeQueueKeys.delete(queueKey);
  }

  private async sendMessage(message: UnsentMessage): Promise<void> {
    const upload =
      message.upload ?? (message.file && (await this.uploadFile(message.id, message.file)));
    await this.options.sendMessage(createRequest(message, upload));
  }

  private async uploadFile(id: string, file: PickedFile): Promise<MediaFile> {
    const controller = new AbortController();
    this.uploadControllers.set(id, controller);
    try {
      const upload = await this.options.uploadFile(file, {
        signal: controller.signal,
        onProgress: (uploadFraction) => this.updateMessage(id, { uploadFraction }),
      });
      this.updateMessage(id, { upload });
      return upload;
    } finally {
      this.uploadControllers.delete(id);
    }
  }

  private async restoreMessages(): Promise<void> {
    const storedMessages = await this.options.readMessages().catch(() => null);
    const interruptedMessages = (storedMessages ?? []).map((message) => ({
      ...message,
      errorCode: message.errorCode ?? 'network',
    }));
    this.setMessages([...interruptedMessages, ...this.messages]);
  }

  private async saveMessages(): Promise<void> {
    await this.restoration;
    // With full storage, a message is still sent from memory.
    await this.options.writeMessages(this.messages).catch(() => {});
  }

  private updateMessage(id: string, changes: Partial<UnsentMessage>): void {
    this.setMessages(
      this.messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
    );
  }

  private setMessages(messages: UnsentMessage[]): void {
    this.messages = messages;
    this.listeners.forEach((listener) => listener());
  }
}
