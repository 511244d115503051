import type { Message } from '@/services/generated/types.gen';

export const DANIEL = { id: 'employee-2', name: 'Daniel Tan', dept: 'Sales', photoUrl: null };

export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    channelId: 'channel-1',
    sequence,
    sender: DANIEL,
    kind: 'text',
    text: `Note ${sequence}`,
    attachment: null,
    createdAt: '2027-03-01T09:00:00+08:00',
    ...overrides,
  };
}

export const createMessages = (count: number, overrides?: Partial<Message>) =>
  Array.from({ length: count }, (_, index) => createMessage(index + 1, overrides));
