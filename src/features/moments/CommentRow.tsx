import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { LinkedText } from '@/components/LinkedText';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { deleteComment } from '@/services/generated/sdk.gen';
import type { Comment } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { DeleteButton } from './DeleteButton';
import { refreshPost } from './postCache';

export function CommentRow({ comment }: { comment: Comment }) {
  const { id, postId, author, text, createdAt } = comment;
  const queryClient = useQueryClient();
  const nowMs = useNow();
  const { formatTimeAgo } = useFormatters();
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar person={author} size={34} />
      <Column fill>
        <Row accessible wrap align="baseline" style={styles.heading}>
          <AppText variant="smallStrong">{author.name}</AppText>
          <AppText variant="small" color="muted">
            {formatTimeAgo(createdAt, nowMs)}
          </AppText>
        </Row>
        <AppText selectable>
          <LinkedText text={text} />
        </AppText>
      </Column>
      <Column style={styles.menu}>
        <DeleteButton
          key={id}
          kind="deleteComment"
          authorId={author.id}
          deleteRecord={() => deleteComment({ path: { id } })}
          onDeleted={() => refreshPost(queryClient, postId)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { columnGap: spacing.sm },
  menu: { marginLeft: -spacing.md, marginRight: -10, marginVertical: -spacing.xs },
});
