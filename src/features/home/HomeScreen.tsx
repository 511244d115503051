import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { LatestAnnouncements } from '@/features/announcements/LatestAnnouncements';
import { ClockCard } from '@/features/clock/ClockCard';
import { ClockFollowUps } from '@/features/clock/ClockFollowUps';
import { BalanceGridSkeleton } from '@/features/leave/BalanceGrid';
import { LeaveBalanceSummary } from '@/features/leave/LeaveBalanceSummary';
import { useHome } from '@/hooks/useHome';
import { radius } from '@/theme';

import { Greeting, HomeActions } from './HomeHeader';
import { WaitingWork } from './WaitingWork';

export function HomeScreen() {
  const homeQuery = useHome();
  // Clocking works without /home, so the card is withheld only during the first request.
  const isFirstLoad = homeQuery.isLoading && homeQuery.errorUpdateCount === 0;
  const skeleton = (
    <>
      {isFirstLoad && <SkeletonBlock height={256} borderRadius={radius.hero} />}
      <BalanceGridSkeleton cardCount={2} />
      <SkeletonRows rowCount={3} />
    </>
  );

  return (
    <Screen title={<Greeting />} actions={<HomeActions />} hasBackButton={false}>
      <ScrollContent onRefresh={homeQuery.refetch}>
        {!isFirstLoad && <ClockCard />}
        <ClockFollowUps />
        <QueryView isCompact query={homeQuery} skeleton={skeleton}>
          {(home) => (
            <>
              <WaitingWork home={home} />
              <LeaveBalanceSummary summary={home.leave} />
              <LatestAnnouncements summary={home.announcements} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
