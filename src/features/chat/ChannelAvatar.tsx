import { Avatar, getNameTone } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import type { Channel } from '@/services/generated/types.gen';

export function getChannelTitle(channel: Channel): string {
  return channel.peer?.name ?? channel.name;
}

export function ChannelAvatar({ channel, size }: { channel: Channel; size: number }) {
  return channel.peer ? (
    <Avatar person={channel.peer} size={size} />
  ) : (
    <IconTile icon="people-outline" tone={getNameTone(channel.name)} size={size} />
  );
}
