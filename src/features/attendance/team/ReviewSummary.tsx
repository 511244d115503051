import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { DEFAULT_REVIEW_FILTER } from '@/components/review/ReviewList';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormatters } from '@/hooks/useFormatters';

import { useCorrectionApprovals } from '../corrections/useCorrectionApprovals';
import { joinDetails } from '../useAttendanceText';
import { FlaggedEventRow, useFlaggedEvents } from './FlaggedEvents';

/** Of each kind, so that the list of people stays on the first screen. */
const MAX_ROW_COUNT = 2;

/** The first corrections and flagged events that wait for the viewer, whatever their date. */
export function ReviewSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const correctionPage = useCorrectionApprovals(DEFAULT_REVIEW_FILTER).data?.pages[0];
  const eventPage = useFlaggedEvents(DEFAULT_REVIEW_FILTER.scope).data?.pages[0];
  const corrections = correctionPage?.results ?? [];
  const events = eventPage?.results ?? [];
  const waitingCount = corrections.length + events.length;
  const hasMorePages = Boolean(correctionPage?.nextCursor ?? eventPage?.nextCursor);
  const label = t('attendance.team.needsReview');
  const tab = corrections.length === 0 && events.length > 0 ? 'events' : 'corrections';

  return (
    <>
      <SectionLabel
        label={
          waitingCount > 0 ? joinDetails(label, `${waitingCount}${hasMorePages ? '+' : ''}`) : label
        }
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('TeamReview', { tab }),
        }}
      />
      {waitingCount > 0 && (
        <RowCard>
          {corrections.slice(0, MAX_ROW_COUNT).map(({ id, employee, date }) => (
            <ListRow
              key={id}
              leading={<Avatar person={employee} />}
              title={employee.name}
              subtitle={joinDetails(
                t('attendance.corrections.one'),
                formatDate(date, 'weekdayDayMonth'),
              )}
              onPress={() => navigation.navigate('Correction', { id })}
            />
          ))}
          {events.slice(0, MAX_ROW_COUNT).map((event) => (
            <FlaggedEventRow key={event.id} event={event} />
          ))}
        </RowCard>
      )}
      {waitingCount === 0 && correctionPage && eventPage && (
        <RowCard>
          <ListRow
            leading={<IconTile isRound icon="checkmark-done" tone="success" />}
            title={t('attendance.team.nothingToReview')}
          />
        </RowCard>
      )}
    </>
  );
}
