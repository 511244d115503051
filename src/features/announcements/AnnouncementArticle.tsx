import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Markdown } from '@/components/markdown/Markdown';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { Announcement } from '@/services/generated/types.gen';
import type { Instant } from '@/utils/dates';

type AnnouncementArticleProps = Pick<Announcement, 'title' | 'bodyMd' | 'author'> & {
  publishedAt: Instant;
};

export function AnnouncementArticle(props: AnnouncementArticleProps) {
  const { title, bodyMd, author, publishedAt } = props;
  const { formatDate, getCompanyDate } = useFormatters();
  return (
    <Column gap="lg">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <Row accessible gap="md">
        <Avatar person={author} size={38} />
        <Column fill>
          <AppText variant="smallStrong">{author.name}</AppText>
          <AppText variant="small" color="muted">
            {`${author.dept} · ${formatDate(getCompanyDate(publishedAt), 'dayMonthYear')}`}
          </AppText>
        </Column>
      </Row>
      <Markdown text={bodyMd} />
    </Column>
  );
}
