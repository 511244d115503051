import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDevice } from '@/hooks/useServices';
import { likePost, unlikePost } from '@/services/generated/sdk.gen';
import type { Post } from '@/services/generated/types.gen';
import { sizes, spacing } from '@/theme';

import { storePost } from './postCache';

/** Shows the latest tap until the server has answered it. A failure then shows the stored state. */
function useLike(post: Post) {
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  const { getErrorMessage } = useErrorMessages('moments');
  const request = useMutation({
    // Quick taps are sent one after another, so the last one wins on the server too.
    scope: { id: `like:${post.id}` },
    mutationFn: (isLiked: boolean) => (isLiked ? likePost : unlikePost)({ path: { id: post.id } }),
    onSuccess: ({ data }) => storePost(queryClient, data),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });
  const isLiked = request.isPending ? request.variables : post.isLiked;

  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike(): void {
      haptics.play('selection');
      request.mutate(!isLiked);
    },
  };
}

export function PostActions({ post, isInFeed }: { post: Post; isInFeed: boolean }) {
  const { id, commentCount } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const likeTone = isLiked ? 'pink' : undefined;
  const commentLabel = t('moments.commentCount', { count: commentCount });

  return (
    <Row style={styles.actions}>
      <Touchable
        aria-label={t(isLiked ? 'moments.unlike' : 'moments.like')}
        disabled={!isOnline}
        onPress={toggleLike}
        style={[styles.action, !isOnline && styles.disabled]}
      >
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={24} color="muted" tone={likeTone} />
      </Touchable>
      {isInFeed && (
        <Touchable
          aria-label={commentLabel}
          onPress={() => navigation.navigate('Post', { id })}
          style={styles.action}
        >
          <Icon name="chatbubble-outline" size={22} color="muted" />
          <AppText variant="smallStrong" color="muted">
            {commentCount > 0 ? commentCount : t('moments.comments.action')}
          </AppText>
        </Touchable>
      )}
      {likeCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('PostLikes', { id })}
          style={[styles.action, styles.likes]}
        >
          <AppText variant="smallStrong" color="muted" tone={likeTone}>
            {t('moments.likeCount', { count: likeCount })}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  actions: { marginHorizontal: -10, marginTop: -spacing.sm, marginBottom: -spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  likes: { marginLeft: 'auto' },
  disabled: { opacity: 0.4 },
});
