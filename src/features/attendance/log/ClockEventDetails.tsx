import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { DetailRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RequesterRow } from '@/components/review/RequesterRow';
import { Column, Row } from '@/components/Stack';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClockEventDetail } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { joinDetails, useAttendanceText } from '../useAttendanceText';
import { OpenDayRow } from './OpenDayRow';
import { EVENT_MARKERS } from './TimelineRow';

function EventFacts({ event }: { event: ClockEventDetail }) {
  const { siteName, distanceM, accuracyM, reviewedBy, reviewedAt } = event;
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatters();
  return (
    <RowCard>
      {siteName !== null && <DetailRow label={t('attendance.event.site')} value={siteName} />}
      {distanceM !== null && (
        <DetailRow
          label={t('attendance.event.distance')}
          value={formatDistance(distanceM)}
          tone={event.withinGeofence ? undefined : 'danger'}
        />
      )}
      {accuracyM !== null && (
        <DetailRow
          label={t('attendance.event.accuracy')}
          value={`± ${formatDistance(accuracyM)}`}
          tone={event.flags.includes('low_accuracy') ? 'danger' : undefined}
        />
      )}
      <DetailRow
        label={t('attendance.event.source')}
        value={t(`attendance.event.sources.${event.source}`)}
      />
      <DetailRow label={t('attendance.event.received')} value={formatDateTime(event.receivedAt)} />
      {event.needsReview && (
        <DetailRow
          label={t('attendance.event.review')}
          value={t('attendance.event.notReviewed')}
          tone="warning"
        />
      )}
      {reviewedAt !== null && (
        <DetailRow
          label={t('attendance.event.reviewed')}
          value={joinDetails(reviewedBy?.name, formatDateTime(reviewedAt))}
        />
      )}
    </RowCard>
  );
}

export function ClockEventDetails({ event }: { event: ClockEventDetail }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDayOf, formatLateness } = useAttendanceText();
  const isOwn = useEmployee().id === event.employeeId;

  return (
    <>
      <Card style={{ gap: spacing.lg }}>
        {!isOwn && <RequesterRow person={event.employee} submittedAt={event.at} />}
        <Row gap="md">
          <Column accessible fill align="flex-start">
            <AppText color="muted">
              {joinDetails(t(`attendance.clocked.${event.type}`), formatDayOf(event.at))}
            </AppText>
            <AppText variant="display">{formatTime(event.at)}</AppText>
            {event.lateMinutes > 0 && (
              <Chip tone="warning" label={formatLateness(event.lateMinutes)} />
            )}
          </Column>
          <IconTile size={52} {...EVENT_MARKERS[event.type]} />
        </Row>
      </Card>
      {event.flags.map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          title={t(`attendance.flags.${flag}.label`)}
          message={t(`attendance.flags.${flag}.description`)}
        />
      ))}
      {event.isReplaced && <Notice tone="neutral" title={t('attendance.event.replaced')} />}
      <EventFacts event={event} />
      <OpenDayRow date={event.date} employeeId={event.employeeId} />
    </>
  );
}
