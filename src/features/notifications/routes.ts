import { InboxScreen } from './InboxScreen';

export const notificationScreens = {
  Notifications: { screen: InboxScreen, linking: 'notifications' },
};
