import type { TFunction } from 'i18next';

import type { Message } from '@/services/generated/types.gen';

type ChangeKind = Exclude<Message['kind'], 'text' | 'photo' | 'gif' | 'file'>;

export function isChangeKind(kind: Message['kind']): kind is ChangeKind {
  return !['text', 'photo', 'gif', 'file'].includes(kind);
}

export function getSenderName(t: TFunction, { sender }: Message, viewerId: string): string {
  return sender.id === viewerId ? t('chat.you') : sender.name;
}

/** Returns the message as one line of text, or the sentence that describes a group change. */
export function describeMessage(t: TFunction, message: Message, viewerId: string): string {
  const { kind, text, attachment } = message;
  if (isChangeKind(kind))
    return t(`chat.changes.${kind}`, { name: getSenderName(t, message, viewerId), text });
  if (kind === 'text') return text.replace(/\s+/g, ' ');
  return kind === 'file' && attachment ? attachment.name : t(`chat.kinds.${kind}`);
}
