import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import type { DuplicateWarning } from '@/services/generated/types.gen';

type DuplicateNoticesProps = {
  warnings: readonly DuplicateWarning[];
  onOpenClaim?: (claimId: string) => void;
};

export function DuplicateNotices({ warnings, onOpenClaim }: DuplicateNoticesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return warnings.map(({ reason, claim }) => (
    <Notice
      key={claim?.id ?? reason}
      tone="warning"
      icon="copy-outline"
      title={t('claims.duplicate.title')}
      message={
        claim
          ? t(`claims.duplicate.${reason}`, { title: claim.title, date: formatDate(claim.date) })
          : t('claims.duplicate.hidden')
      }
      onPress={claim && onOpenClaim ? () => onOpenClaim(claim.id) : undefined}
    />
  ));
}
