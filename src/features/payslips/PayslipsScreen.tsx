import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { PillGroup } from '@/components/Pills';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import {
  listPayslipsInfiniteOptions,
  listPayYearsOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { PayslipListItem, PayYear } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { NET_PAY_CARD_HEIGHT, NetPayCard } from './NetPayCard';
import { usePayAmounts } from './usePayAmounts';

function PayslipRow({ payslip }: { payslip: PayslipListItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatPay } = usePayAmounts();
  return (
    <ListRow
      leading={
        payslip.title ? (
          <IconTile icon="sparkles-outline" tone="warning" />
        ) : (
          <IconTile icon="wallet-outline" tone="success" />
        )
      }
      title={formatDate(payslip.period, 'monthLong')}
      subtitle={payslip.title || t('payslips.salary')}
      trailing={
        <AppText variant="bodyStrong" style={{ fontVariant: ['tabular-nums'] }}>
          {formatPay(payslip.net.minorUnits)}
        </AppText>
      }
      onPress={() => navigation.navigate('Payslip', { id: payslip.id })}
    />
  );
}

type YearListProps = {
  payYear: PayYear;
  empty: EmptyStateProps;
  refetchYears: () => Promise<unknown>;
};

function YearList({ payYear, empty, refetchYears }: YearListProps) {
  const { t } = useTranslation();
  const { year } = payYear;
  const isCurrentYear = useToday().startsWith(String(year));
  const payslips = useInfiniteQuery({
    ...listPayslipsInfiniteOptions({ query: { year } }),
    ...CURSOR_PAGING,
  });
  return (
    <PagedList
      query={payslips}
      onRefresh={() => Promise.all([payslips.refetch(), refetchYears()])}
      header={
        <NetPayCard
          label={t(isCurrentYear ? 'payslips.yearToDate' : 'payslips.yearTotal', { year })}
          totals={payYear}
        />
      }
      renderItem={(payslip) => <PayslipRow payslip={payslip} />}
      empty={empty}
    />
  );
}

export function PayslipsScreen() {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState<number>();
  const years = useQuery(listPayYearsOptions());
  const payYears = years.data ?? [];
  const payYear = payYears.find(({ year }) => year === selectedYear) ?? payYears[0];
  const empty: EmptyStateProps = {
    icon: 'wallet-outline',
    tone: 'success',
    title: t('payslips.empty.title'),
    message: t('payslips.empty.message'),
  };

  return (
    <Screen
      title={t('payslips.title')}
      toolbar={
        payYears.length > 1 && (
          <PillGroup
            label={t('payslips.year')}
            choices={payYears.map(({ year }) => ({ value: year, label: String(year) }))}
            value={payYear?.year}
            onChange={setSelectedYear}
          />
        )
      }
    >
      {payYear ? (
        <YearList key={payYear.year} payYear={payYear} empty={empty} refetchYears={years.refetch} />
      ) : (
        <ScrollContent onRefresh={years.refetch}>
          <QueryView
            query={years}
            skeleton={
              <>
                <SkeletonBlock height={NET_PAY_CARD_HEIGHT} />
                <SkeletonRows />
              </>
            }
          >
            {() => <EmptyState {...empty} />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
