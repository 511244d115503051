import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/ListRow';
import { Skeleton, SkeletonDetailRows } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import type { LeavePreview, LeaveType } from '@/services/generated/types.gen';

import type { LeavePreviewState } from './useLeavePreview';
import { useLeaveTexts } from './useLeaveTexts';

function PreviewFigures({ preview, leaveType }: { preview: LeavePreview; leaveType: LeaveType }) {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatters();
  const { formatApprovers } = useLeaveTexts();
  const { days, charges, skippedHolidays, approvers } = preview;
  const isSplit = charges.length > 1;

  return (
    <RowCard>
      <DetailRow
        label={t(leaveType.countsCalendarDays ? 'leave.calendarDays' : 'leave.workingDays')}
        value={String(days)}
      />
      {skippedHolidays.length > 0 && (
        <DetailRow
          label={t('leave.apply.notCounted')}
          value={skippedHolidays
            .map((holiday) => `${formatDate(holiday.date)} · ${holiday.names[locale]}`)
            .join('\n')}
        />
      )}
      {charges.map(({ days: chargedDays, balance: { year, remaining } }) => (
        <DetailRow
          key={year}
          label={isSplit ? t('leave.balance.leftInYear', { year }) : t('leave.balance.left')}
          value={
            chargedDays > 0 && chargedDays <= remaining
              ? t('leave.apply.beforeAndAfter', {
                  before: remaining,
                  after: remaining - chargedDays,
                })
              : String(remaining)
          }
        />
      ))}
      <DetailRow
        label={t('leave.goesTo')}
        value={formatApprovers(approvers)}
        tone={approvers.length === 0 ? 'warning' : undefined}
      />
    </RowCard>
  );
}

export function PreviewCard({
  state,
  leaveType,
}: {
  state: LeavePreviewState;
  leaveType: LeaveType;
}) {
  const { query, isCurrent, isInvalid, isUnavailable } = state;

  if (isInvalid || isUnavailable) return null;
  if (!query.data) {
    return (
      <Skeleton>
        <SkeletonDetailRows rowCount={3} />
      </Skeleton>
    );
  }
  return (
    <View aria-busy={!isCurrent} style={!isCurrent && { opacity: 0.5 }}>
      <PreviewFigures preview={query.data} leaveType={leaveType} />
    </View>
  );
}
