import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { PillGroup } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getClaimTotalsOptions,
  getCompanyOptions,
  listClaimsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { ClaimListItem, OwnClaimTotals } from '@/services/generated/types.gen';
import { listItems } from '@/services/pagedData';
import { CURSOR_PAGING } from '@/services/queryClient';

import { AmountText } from './AmountText';
import { getAppearance, useClaimLabels } from './presentation';
import { StatusChip } from './StatusChip';
import { TotalCard, TotalCardSkeleton } from './TotalCard';
import { UnfinishedClaimNotice } from './UnfinishedClaimNotice';

const FILTERS = ['all', 'draft', 'submitted', 'approved', 'reimbursed', 'rejected'] as const;

function ClaimRow({ claim }: { claim: ClaimListItem }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { getTitle, getSubject } = useClaimLabels();
  return (
    <ListRow
      title={getTitle(claim)}
      subtitle={`${formatDate(claim.date)} · ${getSubject(claim)}`}
      leading={<IconTile {...getAppearance(claim)} />}
      status={
        <>
          <AmountText money={claim.amount} />
          <StatusChip status={claim.status} />
        </>
      }
      onPress={() => navigation.navigate('Claim', { id: claim.id })}
    />
  );
}

function OwnTotalCard({ totals: { approved, submitted } }: { totals: OwnClaimTotals }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const waitingKey = approved.claimCount > 0 ? 'claims.list.moreWaiting' : 'claims.list.waiting';
  return (
    <TotalCard
      label={t('claims.list.toBePaid')}
      amount={approved.amount}
      caption={
        submitted.claimCount > 0
          ? t(waitingKey, { amount: formatMoney(submitted.amount) })
          : t('claims.list.nothingWaiting')
      }
    />
  );
}

export function ClaimsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { formatDate } = useFormatters();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const totals = useQuery(getClaimTotalsOptions());
  const claims = useInfiniteQuery({
    ...listClaimsInfiniteOptions({ query: filter === 'all' ? {} : { status: filter } }),
    ...CURSOR_PAGING,
  });
  // The form then has its categories and mileage rate at once, and offline.
  usePrefetchQuery(getCompanyOptions());
  const hasNoClaims = filter === 'all' && claims.data?.pages[0]?.results.length === 0;
  const newClaim = { label: t('claims.new'), onPress: () => navigation.navigate('NewClaim') };

  const summary = (
    <>
      {totals.data && <OwnTotalCard totals={totals.data} />}
      {totals.isLoading && <TotalCardSkeleton />}
      <PillGroup
        label={t('claims.list.filterLabel')}
        choices={FILTERS.map((value) => ({
          value,
          label: value === 'all' ? t('claims.list.all') : t(`claims.statuses.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      title={t('claims.title')}
      actions={!hasNoClaims && <IconButton variant="primary" icon="add" {...newClaim} />}
    >
      <PagedList
        query={claims}
        onRefresh={() => Promise.all([claims.refetch(), totals.refetch()])}
        header={
          <>
            {isFocused && <UnfinishedClaimNotice claims={listItems(claims.data)} />}
            {!hasNoClaims && summary}
          </>
        }
        getSectionLabel={(claim) => formatDate(claim.date, 'monthYear')}
        renderItem={(claim) => <ClaimRow claim={claim} />}
        empty={
          filter === 'all'
            ? {
                icon: 'receipt-outline',
                title: t('claims.list.emptyTitle'),
                message: t('claims.list.emptyMessage'),
                action: { ...newClaim, icon: 'add' },
              }
            : {
                icon: 'funnel-outline',
                tone: 'neutral',
                title: t('claims.list.noMatch'),
                action: {
                  variant: 'secondary',
                  label: t('claims.list.showAll'),
                  onPress: () => setFilter('all'),
                },
              }
        }
      />
    </Screen>
  );
}
