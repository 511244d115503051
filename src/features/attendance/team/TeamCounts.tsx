import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import type { TeamCount } from '@/services/generated/types.gen';
import { createStyles, radius, spacing, type Tone } from '@/theme';

import { Figure } from '../Figure';
import type { MemberGroup } from './teamQueries';

export const GROUP_TONES: Record<MemberGroup, Tone> = {
  in: 'success',
  late: 'warning',
  not_in: 'danger',
  absent: 'danger',
  on_leave: 'info',
  upcoming: 'accent',
  off: 'neutral',
};

export function listGroups(date: string, today: string): MemberGroup[] {
  if (date > today) return ['upcoming', 'on_leave', 'off'];
  return ['in', 'late', date === today ? 'not_in' : 'absent', 'on_leave'];
}

type TeamCountsProps = {
  /** A group's count is the sum of its entries. */
  counts: TeamCount[];
  groups: MemberGroup[];
  selectedGroup: MemberGroup | undefined;
  onSelect: (group: MemberGroup | undefined) => void;
};

/** Each count filters the list of people. */
export function TeamCounts({ counts, groups, selectedGroup, onSelect }: TeamCountsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {groups.map((group) => {
        const count = counts
          .filter((entry) => entry.group === group)
          .reduce((sum, entry) => sum + entry.memberCount, 0);
        const label = t(`attendance.team.groups.${group}`);
        const isSelected = group === selectedGroup;
        return (
          <Touchable
            key={group}
            role="checkbox"
            aria-label={`${label}: ${count}`}
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : group)}
            style={[styles.count, isSelected && styles.selectedCount]}
          >
            <Figure
              label={label}
              value={formatNumber(count)}
              tone={count > 0 ? GROUP_TONES[group] : 'neutral'}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: 6 },
  count: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.input,
  },
  selectedCount: { backgroundColor: colors.fill },
}));
