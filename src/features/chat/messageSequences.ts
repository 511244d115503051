/** A thread is a list of messages in ascending order. Its sequence numbers can briefly have a gap. */
import type { Message } from '@/services/generated/types.gen';

type Sequenced = Pick<Message, 'sequence'>;

export function mergeMessages<Item extends Sequenced>(first: Item[], second: Item[]): Item[] {
  const messagesBySequence = new Map(
    [...first, ...second].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
}

/** Returns the sequence number before the first gap, which is where catching up starts. */
export function getLastConsecutiveSequence(messages: Sequenced[]): number {
  const lastMessage = messages.find(
    (message, index) => messages[index + 1]?.sequence !== message.sequence + 1,
  );
  return lastMessage?.sequence ?? 0;
}

export function hasSequenceGap(messages: Sequenced[]): boolean {
  return getLastConsecutiveSequence(messages) < (messages.at(-1)?.sequence ?? 0);
}
