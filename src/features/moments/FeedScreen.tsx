import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingPill } from '@/components/FloatingPill';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

import { PostCard, PostSkeleton } from './PostCard';
import { useFeed } from './useFeed';
import { useLivePosts } from './useLivePosts';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  useLivePosts();
  const newPost = {
    icon: 'add',
    label: t('moments.newPost'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('NewPost'),
  } as const;

  return (
    <Screen
      title={t('common.tabs.Moments')}
      hasBackButton={false}
      actions={<IconButton variant="primary" {...newPost} />}
    >
      <PagedList
        // Showing newer posts starts the list again from its top.
        key={feed.shownUntilMs}
        query={feed.query}
        onRefresh={feed.refresh}
        layout="cards"
        maintainsPosition
        renderItem={(post) => <PostCard post={post} isInFeed />}
        skeleton={
          <>
            <PostSkeleton />
            <PostSkeleton />
          </>
        }
        empty={{
          icon: 'images-outline',
          title: t('moments.empty.title'),
          message: t('moments.empty.message'),
          action: newPost,
        }}
      />
      {feed.hasNewPosts && (
        <FloatingPill
          icon="arrow-up"
          label={t('moments.newPosts')}
          onPress={feed.showNewPosts}
          style={{ top: spacing.sm }}
        />
      )}
    </Screen>
  );
}
