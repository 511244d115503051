import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Button';
import { Card, CardSegment } from '@/components/Card';
import { InputBarScreen } from '@/components/form/InputBar';
import { getVisibleData, QueryFallback } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonRows } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useRefreshControl } from '@/components/useRefreshControl';
import {
  getPostOptions,
  listCommentsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Comment } from '@/services/generated/types.gen';
import { listItems } from '@/services/pagedData';
import { CURSOR_PAGING } from '@/services/queryClient';
import { spacing } from '@/theme';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostCard, PostSkeleton } from './PostCard';
import { listFeedPosts } from './postCache';
import { useLivePosts } from './useLivePosts';

export function PostScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const list = useRef<FlashListRef<Comment>>(null);
  const postQuery = useQuery({
    ...getPostOptions({ path: { id } }),
    placeholderData: () => listFeedPosts(queryClient).find((post) => post.id === id),
    staleTime: 0,
  });
  const commentsQuery = useInfiniteQuery({
    ...listCommentsInfiniteOptions({ path: { id } }),
    ...CURSOR_PAGING,
    initialPageParam: { path: { id } },
    staleTime: 0,
  });
  const refreshControl = useRefreshControl(() =>
    Promise.all([postQuery.refetch(), commentsQuery.refetch()]),
  );
  useLivePosts(id);
  const post = getVisibleData(postQuery);
  // The server pages from the newest comment, and a conversation reads from the oldest.
  const comments = listItems(commentsQuery.data).reverse();

  if (!post) {
    return (
      <InputBarScreen title={t('moments.post')}>
        <ScrollContent>
          <QueryFallback query={postQuery} skeleton={<PostSkeleton />} />
        </ScrollContent>
      </InputBarScreen>
    );
  }
  return (
    <InputBarScreen
      title={t('moments.post')}
      footer={<CommentComposer key={id} postId={id} onSent={() => list.current?.scrollToEnd()} />}
    >
      <FlashList
        ref={list}
        data={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === comments.length - 1}>
            <CommentRow comment={item} />
          </CardSegment>
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <PostCard post={post} />
            <SectionLabel label={t('moments.comments.title')} />
            {commentsQuery.hasNextPage && (
              <TextButton
                label={t(
                  commentsQuery.isFetchingNextPage ? 'common.loading' : 'moments.comments.earlier',
                )}
                onPress={() => commentsQuery.fetchNextPage({ cancelRefetch: false })}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          commentsQuery.data ? (
            <Card>
              <AppText color="muted" align="center">
                {t('moments.comments.empty')}
              </AppText>
            </Card>
          ) : (
            <QueryFallback query={commentsQuery} skeleton={<SkeletonRows rowCount={2} />} />
          )
        }
      />
    </InputBarScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
});
