import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_REVIEW_FILTER, ReviewList } from '@/components/review/ReviewList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormatters } from '@/hooks/useFormatters';
import { approveCorrection } from '@/services/generated/sdk.gen';

import { CorrectionStatusChip } from '../corrections/CorrectionRow';
import { CORRECTION_TAGS } from '../corrections/correctionTags';
import { useCorrectionApprovals } from '../corrections/useCorrectionApprovals';
import { joinDetails, useAttendanceText } from '../useAttendanceText';
import { FlaggedEventList } from './FlaggedEvents';

const TABS = ['corrections', 'events'] as const;

type TeamReviewParams = { tab?: (typeof TABS)[number] } | undefined;

function CorrectionApprovalList() {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatPeriod } = useAttendanceText();
  const [filter, setFilter] = useState(DEFAULT_REVIEW_FILTER);
  const query = useCorrectionApprovals(filter);

  return (
    <ReviewList
      query={query}
      filter={filter}
      onFilterChange={setFilter}
      summarizeRequest={({ employee, date, status, ...period }) => ({
        person: employee,
        subtitle: joinDetails(formatDate(date, 'weekdayDayMonth'), formatPeriod(period)),
        status: status === 'pending' ? undefined : <CorrectionStatusChip status={status} />,
      })}
      onOpen={({ id }) => navigation.navigate('Correction', { id, scope: filter.scope })}
      approveRequest={(id) => approveCorrection({ path: { id } })}
      tags={CORRECTION_TAGS}
      feature="attendance"
    />
  );
}

export function TeamReviewScreen({ route }: StaticScreenProps<TeamReviewParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tab = route.params?.tab === 'events' ? 'events' : 'corrections';

  return (
    <Screen
      title={t('attendance.team.needsReview')}
      toolbar={
        <SegmentedControl
          label={t('attendance.team.needsReview')}
          choices={TABS.map((value) => ({ value, label: t(`attendance.team.tabs.${value}`) }))}
          value={tab}
          onChange={(newTab) => navigation.setParams({ tab: newTab })}
        />
      }
    >
      {tab === 'events' ? <FlaggedEventList /> : <CorrectionApprovalList />}
    </Screen>
  );
}
