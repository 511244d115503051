import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { FeedScreen } from './FeedScreen';
import { LikesScreen } from './LikesScreen';
import { NewPostScreen } from './NewPostScreen';
import { PostScreen } from './PostScreen';

export const momentScreens = {
  Post: { screen: PostScreen, linking: 'moments/:id' },
  PostLikes: { screen: LikesScreen, linking: 'moments/:id/likes' },
  NewPost: { screen: NewPostScreen, options: FORM_SCREEN_OPTIONS },
};

export const momentTabs = { Moments: { screen: FeedScreen, linking: 'moments' } };
