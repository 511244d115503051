import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Channel, NewChannelRequest } from '@/services/generated/types.gen';

import { storeChannel } from './channelCache';

/** A mutation that creates or finds a channel. */
export function useCreateChannel() {
  const { queryClient, socket } = useServices();
  return useMutation({
    mutationFn: (request: NewChannelRequest) =>
      socket.emitWithAck<Channel>('channel:create', request),
    onSuccess: (channel) => storeChannel(queryClient, channel),
  });
}

/** Returns a function that closes the forms and opens the thread of `channel`. */
export function useOpenThread(): (channel: Channel) => void {
  const navigation = useNavigation();
  return (channel) => {
    // The form can have been closed during the request.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Thread', { id: channel.id });
  };
}
