import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card, RowCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { DetailRow, ListRow } from '@/components/ListRow';
import { MediaGrid } from '@/components/media/MediaGrid';
import { Notice } from '@/components/Notice';
import { RequesterRow } from '@/components/review/RequesterRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import type { LeaveRequestDetail, TeamAbsence } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { LeaveStatusChip } from './LeaveStatusChip';
import { LeaveTimeline } from './LeaveTimeline';
import { getTypeTone } from './leaveTypes';
import { useLeaveTexts } from './useLeaveTexts';

type DetailsProps = { request: LeaveRequestDetail; isOwner: boolean };

function Summary({ request, isOwner }: DetailsProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { formatPeriod } = useLeaveTexts();
  const { leaveType, days } = request;
  return (
    <Card style={{ gap: spacing.md }}>
      {!isOwner && <RequesterRow person={request.employee} submittedAt={request.createdAt} />}
      <Row gap="md">
        <DateTile date={request.start} caption="month" tone={getTypeTone(leaveType)} />
        <Column fill>
          <AppText variant="bodyStrong">{leaveType.names[locale]}</AppText>
          <AppText variant="small" color="muted">
            {formatPeriod(request)}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Row accessible gap="sm" align="baseline">
          <AppText variant="display">{days}</AppText>
          <AppText variant="bodyStrong" color="muted">
            {t(leaveType.countsCalendarDays ? 'leave.calendarDayUnit' : 'leave.workingDayUnit', {
              count: days,
            })}
          </AppText>
        </Row>
        <LeaveStatusChip status={request.status} />
      </Row>
    </Card>
  );
}

function Facts({ request }: { request: LeaveRequestDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDays } = useLeaveTexts();
  const { start, end, status, charges, reason } = request;
  const leftKey =
    status === 'pending' ? 'leave.request.leftIfApproved' : 'leave.balance.leftInYear';
  return (
    <RowCard>
      {start !== end && <DetailRow label={t('leave.start')} value={formatDate(start, 'full')} />}
      {start !== end && <DetailRow label={t('leave.end')} value={formatDate(end, 'full')} />}
      {charges.length > 1 &&
        charges.map(({ days, balance: { year } }) => (
          <DetailRow
            key={year}
            label={t('leave.request.fromYear', { year })}
            value={formatDays(days)}
          />
        ))}
      {charges.map(({ balance: { year, remaining, entitled } }) => (
        <DetailRow
          key={year}
          label={t(leftKey, { year })}
          value={t('leave.request.remainingOf', { remaining, count: entitled })}
          tone={remaining < 0 ? 'danger' : undefined}
        />
      ))}
      {reason ? (
        <Column accessible gap="xs" style={{ padding: spacing.lg, paddingVertical: spacing.md }}>
          <AppText color="muted">{t('leave.reason')}</AppText>
          <AppText variant="bodyStrong">{reason}</AppText>
        </Column>
      ) : null}
    </RowCard>
  );
}

function TeamAbsences({ absences }: { absences: readonly TeamAbsence[] }) {
  const { t } = useTranslation();
  const { formatPeriod } = useLeaveTexts();
  if (absences.length === 0) {
    return <Notice tone="success" icon="people-outline" title={t('leave.request.nobodyAway')} />;
  }
  return (
    <>
      <SectionLabel label={t('leave.request.alsoAway')} />
      <RowCard>
        {absences.map((absence) => (
          <ListRow
            key={absence.id}
            title={absence.employee.name}
            subtitle={formatPeriod(absence)}
            leading={<Avatar person={absence.employee} />}
            status={<LeaveStatusChip status={absence.status} />}
          />
        ))}
      </RowCard>
    </>
  );
}

export function LeaveRequestDetails({ request, isOwner }: DetailsProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Summary request={request} isOwner={isOwner} />
      <Facts request={request} />
      {request.canDecide && <TeamAbsences absences={request.teamAbsences} />}
      {request.attachment && (
        <>
          <SectionLabel label={t('leave.attachment')} />
          <MediaGrid files={[request.attachment]} isLarge={request.canDecide} />
        </>
      )}
      <SectionLabel label={t('approvals.timeline')} />
      <LeaveTimeline request={request} />
      {isOwner && request.status === 'approved' && request.end >= today && (
        <AppText variant="small" color="muted" align="center">
          {t('leave.request.askHrToCancel')}
        </AppText>
      )}
    </>
  );
}
