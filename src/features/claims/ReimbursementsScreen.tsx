import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getReimbursementTotalsOptions,
  listClaimsToReimburseInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { ClaimReviewItem, ReimbursementTotals } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { TotalCard, TotalCardSkeleton } from './TotalCard';
import { useClaimSummary } from './useClaimSummary';

function ReimbursementRow({ claim }: { claim: ClaimReviewItem }) {
  const navigation = useNavigation();
  const { person, ...summary } = useClaimSummary({ showsStatus: false })(claim);
  return (
    <ListRow
      {...summary}
      title={person.name}
      leading={<Avatar person={person} />}
      onPress={() => navigation.navigate('Claim', { id: claim.id })}
    />
  );
}

function Totals({ totals: { toReimburse, inOpenBatches } }: { totals: ReimbursementTotals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      {toReimburse.claimCount > 0 && (
        <TotalCard
          label={t('claims.list.toBePaid')}
          amount={toReimburse.amount}
          caption={t('claims.reimbursement.claimCount', { count: toReimburse.claimCount })}
        />
      )}
      {inOpenBatches.claimCount > 0 && (
        <Notice
          tone="info"
          icon="layers-outline"
          title={t('claims.reimbursement.inBatches', { amount: formatMoney(inOpenBatches.amount) })}
          message={t('claims.reimbursement.batchHint')}
        />
      )}
    </>
  );
}

/** An admin's list of approved claims that no batch holds. */
export function ReimbursementsScreen() {
  const { t } = useTranslation();
  const totals = useQuery(getReimbursementTotalsOptions());
  const claims = useInfiniteQuery({
    ...listClaimsToReimburseInfiniteOptions(),
    ...CURSOR_PAGING,
  });
  return (
    <Screen title={t('claims.reimbursement.title')}>
      <PagedList
        query={claims}
        onRefresh={() => Promise.all([claims.refetch(), totals.refetch()])}
        header={
          totals.data ? <Totals totals={totals.data} /> : totals.isLoading && <TotalCardSkeleton />
        }
        renderItem={(claim) => <ReimbursementRow claim={claim} />}
        empty={{
          icon: 'wallet-outline',
          tone: 'success',
          title: t('claims.reimbursement.emptyTitle'),
          message: t('claims.reimbursement.emptyMessage'),
        }}
      />
    </Screen>
  );
}
