import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkedText } from '@/components/LinkedText';
import { SkeletonBlock } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { deletePost } from '@/services/generated/sdk.gen';
import type { Post } from '@/services/generated/types.gen';
import { radius, spacing } from '@/theme';
import { countCharacters } from '@/utils/text';

import { DeleteButton } from './DeleteButton';
import { PhotoGrid } from './PhotoGrid';
import { PostActions } from './PostActions';
import { removePost } from './postCache';

const PREVIEW_LINE_COUNT = 7;
const MAX_UNSHORTENED_LENGTH = 400;

function isLongText(text: string): boolean {
  return (
    countCharacters(text) > MAX_UNSHORTENED_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT
  );
}

export function PostCard({ post, isInFeed = false }: { post: Post; isInFeed?: boolean }) {
  const { id, author, text, photos } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const nowMs = useNow();
  const { formatTimeAgo } = useFormatters();
  const isShortened = isInFeed && isLongText(text);

  function handleDeleted() {
    if (!isInFeed && navigation.isFocused()) navigation.goBack();
    removePost(queryClient, id);
  }

  // The keys keep a child's state from following the recycled card to another post.
  return (
    <Card role="article" style={styles.card}>
      <Row gap="md">
        <Avatar person={author} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {author.name}
          </AppText>
          <AppText variant="small" color="muted">
            {author.dept} · {formatTimeAgo(post.createdAt, nowMs)}
          </AppText>
        </Column>
        <Column style={styles.menu}>
          <DeleteButton
            key={id}
            kind="deletePost"
            authorId={author.id}
            deleteRecord={() => deletePost({ path: { id } })}
            onDeleted={handleDeleted}
          />
        </Column>
      </Row>
      {text !== '' && (
        <AppText
          selectable={!isInFeed}
          numberOfLines={isShortened ? PREVIEW_LINE_COUNT : undefined}
        >
          <LinkedText text={text} />
        </AppText>
      )}
      {isShortened && (
        <Row style={styles.readMore}>
          <TextButton
            label={t('moments.readMore')}
            onPress={() => navigation.navigate('Post', { id })}
          />
        </Row>
      )}
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      <PostActions key={id} post={post} isInFeed={isInFeed} />
    </Card>
  );
}

export function PostSkeleton() {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <SkeletonBlock height={42} width={42} borderRadius={radius.pill} />
        <Column fill gap="sm">
          <SkeletonBlock height={13} width="50%" />
          <SkeletonBlock height={11} width="35%" />
        </Column>
      </Row>
      <SkeletonBlock height={13} width="85%" />
      <SkeletonBlock height={160} borderRadius={radius.input} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  menu: { marginLeft: -spacing.md, marginRight: -10 },
  readMore: { marginTop: -spacing.lg, marginBottom: -spacing.sm },
});
