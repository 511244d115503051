import type { PickedFile } from '@/device/pickers';
import type { Colleague, MediaFile, Message } from '@/services/generated/types.gen';
import { MINUTE_MS } from '@/utils/dates';

import { isChangeKind } from '../messageText';
import type { UnsentMessage } from '../outbox/Outbox';

/** A longer pause starts a new group of one sender's bubbles. */
const MAX_GROUP_PAUSE_MS = 5 * MINUTE_MS;

type EntryContent = {
  id: string;
  sender: Colleague;
  createdAt: string;
  text: string;
  file: MediaFile | PickedFile | null;
  /** Set for a group change, which is drawn as a line of text instead of a bubble. */
  change: Message | null;
  unsent: UnsentMessage | null;
};

/** One list item. Separators are part of it, so that loading older messages moves no item's key. */
export type ThreadEntry = EntryContent & {
  isOwn: boolean;
  separatorDate: string | null;
  isFirstUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
};

/** The sequence numbers that were unread when the thread was opened: `after` < n ≤ `last`. */
export type UnreadRange = { after: number; last: number };

type ThreadSource = {
  messages: Message[];
  unsentMessages: UnsentMessage[];
  viewer: Colleague;
  unreadRange: UnreadRange | null;
  getCompanyDate: (instant: string) => string;
};

function findFirstUnread({ messages, viewer, unreadRange }: ThreadSource): Message | undefined {
  const [oldestMessage] = messages;
  if (!unreadRange || !oldestMessage || oldestMessage.sequence > unreadRange.after + 1)
    return undefined;
  return messages.find(
    ({ sequence, sender, kind }) =>
      sequence > unreadRange.after &&
      sequence <= unreadRange.last &&
      sender.id !== viewer.id &&
      !isChangeKind(kind),
  );
}

function listContents({ messages, unsentMessages, viewer }: ThreadSource): EntryContent[] {
  const sentIds = new Set(messages.map(({ id }) => id));
  return [
    ...messages.map((message) => ({
      ...message,
      file: message.attachment,
      change: isChangeKind(message.kind) ? message : null,
      unsent: null,
    })),
    ...unsentMessages
      .filter(({ id }) => !sentIds.has(id))
      .map((unsent) => ({ ...unsent, sender: viewer, change: null, unsent })),
  ];
}

export function createThreadEntries(source: ThreadSource): ThreadEntry[] {
  const contents = listContents(source);
  const dates = contents.map(({ createdAt }) => source.getCompanyDate(createdAt));
  const firstUnreadId = findFirstUnread(source)?.id;

  function startsGroup(index: number): boolean {
    const previous = contents[index - 1];
    const current = contents[index];
    if (!previous || !current || previous.change || current.change) return true;
    return (
      previous.sender.id !== current.sender.id ||
      dates[index - 1] !== dates[index] ||
      current.id === firstUnreadId ||
      Date.parse(current.createdAt) - Date.parse(previous.createdAt) > MAX_GROUP_PAUSE_MS
    );
  }

  return contents.map((content, index) => {
    const date = dates[index] ?? null;
    // An unsent message is listed last, whichever day it was written.
    const startsDate = date !== dates[index - 1] && !content.unsent?.errorCode;
    return {
      ...content,
      isOwn: content.sender.id === source.viewer.id,
      separatorDate: startsDate ? date : null,
      isFirstUnread: content.id === firstUnreadId,
      startsGroup: startsGroup(index),
      endsGroup: startsGroup(index + 1),
    };
  });
}
