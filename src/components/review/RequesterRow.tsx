import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { Colleague } from '@/services/generated/types.gen';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Stack';

/** Who sent a request and when, for the top of a review screen's first Card. */
export function RequesterRow({ person, submittedAt }: { person: Colleague; submittedAt: string }) {
  const { formatTimeAgo } = useFormatters();
  const time = formatTimeAgo(submittedAt, useNow());
  return (
    <Row accessible gap="md">
      <Avatar person={person} />
      <Column fill>
        <AppText variant="bodyStrong">{person.name}</AppText>
        <AppText variant="small" color="muted">
          {person.dept} · {time}
        </AppText>
      </Column>
    </Row>
  );
}
