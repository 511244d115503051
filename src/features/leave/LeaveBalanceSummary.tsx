import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/SectionLabel';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LeaveSummary } from '@/services/generated/types.gen';

import { BalanceGrid } from './BalanceGrid';

/** Home's section. Place it directly in ScrollContent, which spaces its parts. */
export function LeaveBalanceSummary({ summary }: { summary: LeaveSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (summary.balances.length === 0) return null;

  const applyAction = {
    label: t('leave.apply.short'),
    onPress: () => navigation.navigate('LeaveApplication'),
  };
  return (
    <>
      <SectionLabel
        label={t('leave.balance.summary')}
        action={isOnline ? applyAction : undefined}
      />
      <BalanceGrid balances={summary.balances} onPress={() => navigation.navigate('Leave')} />
    </>
  );
}
