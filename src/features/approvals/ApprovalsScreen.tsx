import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ClaimApprovalList } from '@/features/claims/ClaimApprovalList';
import { LeaveApprovalList } from '@/features/leave/LeaveApprovalList';
import { useHome } from '@/hooks/useHome';

const TABS = ['leave', 'claims'] as const;

type Tab = (typeof TABS)[number];

export function ApprovalsScreen({ route }: StaticScreenProps<{ tab?: Tab } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: home, isFetching } = useHome();
  const correctionCount = home?.attendance.pendingCorrectionCount ?? 0;
  const waitingCounts: Record<Tab, number> = {
    leave: home?.leave.pendingApprovalCount ?? 0,
    claims: home?.claims.waitingCount ?? 0,
  };

  // The tab is fixed once the counts are current, so that it does not change under the user.
  const [chosenTab, setChosenTab] = useState(TABS.find((name) => name === route.params?.tab));
  const tab = chosenTab ?? TABS.find((name) => waitingCounts[name] > 0) ?? 'leave';
  if (!chosenTab && home && !isFetching) setChosenTab(tab);

  const choices = TABS.map((value) => {
    const label = t(`approvals.tabs.${value}`);
    const number = waitingCounts[value];
    return { value, label: number > 0 ? t('approvals.tabWithCount', { label, number }) : label };
  });

  const toolbar = (
    <>
      {correctionCount > 0 && (
        <Notice
          tone="accent"
          icon="time-outline"
          title={t('approvals.corrections', { count: correctionCount })}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      <SegmentedControl
        label={t('approvals.title')}
        choices={choices}
        value={tab}
        onChange={setChosenTab}
      />
    </>
  );

  return (
    <Screen title={t('approvals.title')} toolbar={toolbar}>
      {tab === 'claims' ? <ClaimApprovalList /> : <LeaveApprovalList />}
    </Screen>
  );
}
