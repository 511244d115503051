import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock } from '@/components/Skeleton';
import { useToday } from '@/hooks/useNow';
import { listLeaveBalancesOptions } from '@/services/generated/@tanstack/react-query.gen';
import { addDays, getWeekStart, getYear } from '@/utils/dates';

import { LeaveApplicationForm } from './LeaveApplicationForm';

const SKELETON = [40, 72, 56, 72, 142].map((height, index) => (
  <SkeletonBlock key={index} height={height} />
));

/** Today, or on a Saturday or Sunday the coming Monday. Only the server knows the real weekend. */
function suggestDate(today: string): string {
  const monday = getWeekStart(today);
  return today < addDays(monday, 5) ? today : addDays(monday, 7);
}

type ApplicationParams = { leaveTypeId?: string; date?: string } | undefined;

export function LeaveApplicationScreen({ route }: StaticScreenProps<ApplicationParams>) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useQuery(listLeaveBalancesOptions({ query: { year: getYear(today) } }));
  const leaveTypes = query.data?.map((balance) => balance.leaveType) ?? [];
  const defaultType =
    leaveTypes.find(({ id }) => id === route.params?.leaveTypeId) ?? leaveTypes[0];

  if (defaultType) {
    return (
      <LeaveApplicationForm
        leaveTypes={leaveTypes}
        defaultType={defaultType}
        defaultDate={route.params?.date ?? suggestDate(today)}
      />
    );
  }
  return (
    <Screen title={t('leave.apply.title')}>
      <ScrollContent>
        {query.data ? (
          <EmptyState
            icon="airplane-outline"
            title={t('leave.noTypes.title')}
            message={t('leave.noTypes.message')}
          />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </ScrollContent>
    </Screen>
  );
}
