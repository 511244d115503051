import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DebouncedSearchField } from '@/components/form/SearchField';
import { PagedList } from '@/components/PagedList';
import { PeriodSwitcher } from '@/components/PeriodSwitcher';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { addDays } from '@/utils/dates';

import { DatePickerButton } from '../DatePickerButton';
import { DepartmentPicker } from './DepartmentPicker';
import { ReviewSummary } from './ReviewSummary';
import { listGroups, TeamCounts } from './TeamCounts';
import { TeamMemberRow } from './TeamMemberRow';
import type { MemberGroup } from './teamQueries';
import { useTeam } from './useTeam';

const MIN_SEARCHABLE_MEMBER_COUNT = 12;

const countsSkeleton = <SkeletonBlock height={76} />;

export function TeamScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenGroup, setChosenGroup] = useState<MemberGroup>();
  const [dept, setDept] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const date = chosenDate ?? today;
  const groups = listGroups(date, today);
  const group = groups.find((name) => name === chosenGroup);
  const team = useTeam({ date, dept }, { group, search: searchText || undefined });

  const members = team.firstMembers ?? [];
  const hasMembers = members.length > 0;
  // Once shown, the field stays while another date or a small department loads.
  const [isSearchable, setIsSearchable] = useState(false);
  if (!isSearchable && members.length >= MIN_SEARCHABLE_MEMBER_COUNT) setIsSearchable(true);
  const hasSeveralDepartments = new Set(members.map(({ employee }) => employee.dept)).size > 1;
  const canChooseDepartment = team.isLarge || (isSearchable && hasSeveralDepartments);
  const emptyReason = hasMembers || dept ? 'noMatches' : 'noMembers';

  const header = (
    <>
      <PeriodSwitcher
        label={
          date === today
            ? t('attendance.team.today', { date: formatDate(date, 'dayMonthLong') })
            : formatDate(date, 'full')
        }
        onStep={(step) => setChosenDate(addDays(date, step))}
      />
      {(canChooseDepartment || dept !== undefined) && (
        <DepartmentPicker value={dept} onChange={setDept} />
      )}
      {hasMembers &&
        !searchText &&
        (team.counts ? (
          <TeamCounts
            counts={team.counts}
            groups={groups}
            selectedGroup={group}
            onSelect={setChosenGroup}
          />
        ) : (
          <QueryFallback query={team.countQuery} skeleton={countsSkeleton} isCompact />
        ))}
      {team.firstMembers && !group && !dept && !searchText && <ReviewSummary />}
      {hasMembers && (group !== undefined || !searchText) && (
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
    </>
  );

  return (
    <Screen
      title={t('attendance.team.title')}
      actions={<DatePickerButton value={date} onChange={setChosenDate} />}
      toolbar={
        isSearchable && (
          <DebouncedSearchField label={t('attendance.team.search')} onSearch={setSearchText} />
        )
      }
    >
      <PagedList
        query={team.memberQuery}
        header={header}
        renderItem={(member) => <TeamMemberRow member={member} />}
        onRefresh={team.refreshTeam}
        skeleton={
          <>
            {!hasMembers && countsSkeleton}
            <SkeletonRows />
          </>
        }
        empty={{
          icon: 'people-outline',
          title: t(`attendance.team.${emptyReason}.title`),
          message: t(`attendance.team.${emptyReason}.message`),
        }}
      />
    </Screen>
  );
}
