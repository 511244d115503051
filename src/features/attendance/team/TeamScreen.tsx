import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { DebouncedSearchField } from '@/components/form/SearchField';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { getTeamAttendanceOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { TeamMember } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';
import { spacing } from '@/theme';
import { addDays, MINUTE_MS } from '@/utils/dates';

import { DatePickerButton } from '../DatePickerButton';
import { ReviewSummary } from './ReviewSummary';
import { isInGroup, listGroups, type MemberGroup, TeamCounts } from './TeamCounts';
import { TeamMemberRow } from './TeamMemberRow';

const MIN_SEARCHABLE_MEMBER_COUNT = 12;

function matchesSearch({ employee }: TeamMember, searchText: string): boolean {
  return `${employee.name} ${employee.dept}`.toLowerCase().includes(searchText.toLowerCase());
}

export function TeamScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { formatDate } = useFormatters();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenGroup, setChosenGroup] = useState<MemberGroup>();
  const [searchText, setSearchText] = useState('');
  const date = chosenDate ?? today;
  const team = useQuery({
    ...getTeamAttendanceOptions({ query: { date } }),
    // The socket reports clock events, but not that a shift has begun without one.
    refetchInterval: isFocused && date === today && MINUTE_MS,
  });
  const refreshControl = useRefreshControl(() =>
    invalidateTags(queryClient, ['attendance', 'approvals']),
  );

  const groups = listGroups(date, today);
  const group = groups.find((name) => name === chosenGroup);
  const members = team.data?.members ?? [];
  const visibleMembers = members.filter(
    (member) => (!group || isInGroup(member, group)) && matchesSearch(member, searchText),
  );

  const header = (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      <PeriodSwitcher
        label={
          date === today
            ? t('attendance.team.today', { date: formatDate(date, 'dayMonthLong') })
            : formatDate(date, 'full')
        }
        onStep={(step) => setChosenDate(addDays(date, step))}
      />
      {members.length > 0 && (
        <TeamCounts
          members={members}
          groups={groups}
          selectedGroup={group}
          onSelect={setChosenGroup}
        />
      )}
      {team.data && !group && <ReviewSummary />}
      {members.length > 0 && (
        <SectionLabel
          label={t(group ? `attendance.team.groups.${group}` : 'attendance.team.everyone')}
          action={
            group && {
              label: t('approvals.showScope.all'),
              onPress: () => setChosenGroup(undefined),
            }
          }
        />
      )}
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <DebouncedSearchField label={t('attendance.team.search')} onSearch={setSearchText} />
      )}
    </Column>
  );

  function renderEmpty() {
    if (!team.data) {
      return (
        <QueryFallback
          query={team}
          skeleton={
            <>
              <SkeletonBlock height={76} />
              <SkeletonRows />
            </>
          }
        />
      );
    }
    const reason = members.length === 0 ? 'noMembers' : 'noMatches';
    return (
      <EmptyState
        icon="people-outline"
        title={t(`attendance.team.${reason}.title`)}
        message={t(`attendance.team.${reason}.message`)}
      />
    );
  }

  return (
    <Screen
      title={t('attendance.team.title')}
      actions={<DatePickerButton value={date} onChange={setChosenDate} />}
    >
      <FlashList
        data={visibleMembers}
        keyExtractor={(member) => member.employee.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleMembers.length - 1}>
            <TeamMemberRow member={item} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmpty()}
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A live update reorders the people, which must not scroll the list.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
    </Screen>
  );
}
