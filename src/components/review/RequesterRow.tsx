import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Colleague } from '@/services/generated/types.gen';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Stack';

/** Who sent a request and when, for the top of a review screen's first Card. */
export function RequesterRow({ person, submittedAt }: { person: Colleague; submittedAt: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Row accessible gap="md">
      <Avatar person={person} />
      <Column fill>
        <AppText variant="bodyStrong">{person.name}</AppText>
        <AppText variant="small" color="muted">
          {person.dept} · {t('approvals.sentAt', { time: formatDateTime(submittedAt) })}
        </AppText>
      </Column>
    </Row>
  );
}
