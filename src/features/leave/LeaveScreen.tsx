import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/Button';
import { DateTile } from '@/components/DateTile';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryFallback, QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonRows } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useToday } from '@/hooks/useNow';
import {
  listLeaveBalancesOptions,
  listLeaveRequestsInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { LeaveBalance, OwnLeaveRequest } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';
import { spacing } from '@/theme';
import { getYear } from '@/utils/dates';

import { BalanceGrid, BalanceGridSkeleton } from './BalanceGrid';
import { BalanceSheet } from './BalanceSheet';
import { LeaveStatusChip } from './LeaveStatusChip';
import { getTypeTone } from './leaveTypes';
import { useLeaveTexts } from './useLeaveTexts';

const VISIBLE_TYPE_COUNT = 4;

function Balances({ balances }: { balances: LeaveBalance[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openTypeId, setOpenTypeId] = useState<string>();
  const openBalance = balances.find((balance) => balance.leaveTypeId === openTypeId);
  const hiddenCount = balances.length - VISIBLE_TYPE_COUNT;

  return (
    <Column>
      <BalanceGrid
        showsUsage
        balances={isExpanded ? balances : balances.slice(0, VISIBLE_TYPE_COUNT)}
        onPress={(balance) => setOpenTypeId(balance.leaveTypeId)}
      />
      {hiddenCount > 0 && (
        <View style={styles.expander}>
          <TextButton
            label={
              isExpanded
                ? t('leave.balance.showFewer')
                : t('leave.balance.showMore', { count: hiddenCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
      {openBalance && (
        <BalanceSheet balance={openBalance} onClose={() => setOpenTypeId(undefined)} />
      )}
    </Column>
  );
}

function RequestRow({ request }: { request: OwnLeaveRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod, formatTypeAndDays } = useLeaveTexts();
  const approver =
    request.managerName && t('approvals.withApprovers', { names: request.managerName });
  return (
    <ListRow
      title={formatTypeAndDays(request)}
      subtitle={[formatPeriod(request), approver].filter(Boolean).join('\n')}
      leading={
        <DateTile date={request.start} caption="month" tone={getTypeTone(request.leaveType)} />
      }
      status={<LeaveStatusChip status={request.status} />}
      onPress={() => navigation.navigate('LeaveRequest', { id: request.id })}
    />
  );
}

export function LeaveScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const balances = useQuery(listLeaveBalancesOptions({ query: { year } }));
  const requests = useInfiniteQuery({
    ...listLeaveRequestsInfiniteOptions(),
    ...CURSOR_PAGING,
  });
  const refetchAll = () => Promise.all([balances.refetch(), requests.refetch()]);
  const applyAction = {
    icon: 'add',
    label: t('leave.apply.title'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('LeaveApplication'),
  } as const;
  const balanceSkeleton = <BalanceGridSkeleton cardCount={VISIBLE_TYPE_COUNT} />;

  const header = (
    <>
      <Row style={styles.balanceHeader}>
        <Column fill style={styles.balanceLabel}>
          <SectionLabel label={t('leave.balance.title')} />
        </Column>
        <View style={styles.yearSwitcher}>
          <PeriodSwitcher
            label={String(year)}
            hasNext={year <= currentYear}
            onStep={(step) => setYear(year + step)}
          />
        </View>
      </Row>
      <QueryView isCompact query={balances} skeleton={balanceSkeleton}>
        {(data) => <Balances balances={data} />}
      </QueryView>
      <SectionLabel label={t('leave.myRequests')} />
    </>
  );

  return (
    <Screen title={t('leave.title')} actions={<IconButton variant="primary" {...applyAction} />}>
      {requests.data || balances.data ? (
        <PagedList
          query={requests}
          header={header}
          onRefresh={refetchAll}
          renderItem={(request) => <RequestRow request={request} />}
          empty={{
            icon: 'airplane-outline',
            title: t('leave.empty.title'),
            message: t('leave.empty.message'),
            action: applyAction,
          }}
        />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={{ ...requests, refetch: refetchAll }}
            skeleton={
              <>
                {balanceSkeleton}
                <SkeletonRows rowCount={4} />
              </>
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  balanceHeader: { marginBottom: -spacing.md },
  balanceLabel: { paddingBottom: spacing.sm },
  yearSwitcher: { minWidth: 140, marginRight: -spacing.sm },
  expander: { marginBottom: -spacing.lg },
});
