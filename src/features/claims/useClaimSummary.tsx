import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { RequestSummary } from '@/components/review/ReviewList';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClaimReviewItem } from '@/services/generated/types.gen';

import { AmountText } from './AmountText';
import { StatusChip } from './StatusChip';

/** Returns a function that describes someone else's claim for a list row. */
export function useClaimSummary({ showsStatus }: { showsStatus: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (claim: ClaimReviewItem): RequestSummary => ({
    person: claim.employee,
    subtitle: `${formatDate(claim.date)} · ${claim.title}`,
    status: (
      <>
        <AmountText money={claim.amount} />
        {showsStatus && <StatusChip status={claim.status} />}
        {!showsStatus && claim.isPossibleDuplicate && (
          <Chip tone="warning" icon="copy-outline" label={t('claims.duplicate.chip')} />
        )}
      </>
    ),
  });
}
