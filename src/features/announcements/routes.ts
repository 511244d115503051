import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { AnnouncementScreen } from './AnnouncementScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { PostAnnouncementScreen } from './PostAnnouncementScreen';

export const announcementScreens = {
  Announcements: { screen: AnnouncementsScreen, linking: 'announcements' },
  Announcement: { screen: AnnouncementScreen, linking: 'announcements/:id' },
  PostAnnouncement: {
    screen: PostAnnouncementScreen,
    linking: 'post-announcement',
    options: FORM_SCREEN_OPTIONS,
  },
};
