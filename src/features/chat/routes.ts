import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { ChatListScreen } from './ChatListScreen';
import { AddMembersScreen } from './groups/AddMembersScreen';
import { GroupDetailsScreen } from './groups/GroupDetailsScreen';
import { NewGroupScreen, RenameGroupScreen } from './groups/GroupNameScreens';
import { NewChatScreen } from './NewChatScreen';
import { ThreadScreen } from './thread/ThreadScreen';

export const chatScreens = {
  Thread: { screen: ThreadScreen, linking: 'chat/:id' },
  GroupDetails: { screen: GroupDetailsScreen, linking: 'chat/:id/details' },
  NewChat: { screen: NewChatScreen, options: FORM_SCREEN_OPTIONS },
  NewGroup: { screen: NewGroupScreen, options: FORM_SCREEN_OPTIONS },
  RenameGroup: { screen: RenameGroupScreen, options: FORM_SCREEN_OPTIONS },
  AddMembers: { screen: AddMembersScreen, options: FORM_SCREEN_OPTIONS },
};

export const chatTabs = { Chat: { screen: ChatListScreen, linking: 'chat' } };
