import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { type ReviewScope, ScopeSwitch } from '@/components/review/ScopeSwitch';
import { listFlaggedClockEventsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { FlaggedClockEvent } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { joinDetails, useAttendanceText } from '../useAttendanceText';

export function useFlaggedEvents(scope: ReviewScope) {
  return useInfiniteQuery({
    ...listFlaggedClockEventsInfiniteOptions({ query: { scope } }),
    ...CURSOR_PAGING,
  });
}

export function FlaggedEventRow({ event }: { event: FlaggedClockEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeLocation, formatDayOf } = useAttendanceText();
  const reasons = event.flags.map((flag) =>
    flag === 'outside_geofence' ? describeLocation(event) : t(`attendance.flags.${flag}.label`),
  );
  return (
    <ListRow
      leading={<Avatar person={event.employee} />}
      title={event.employee.name}
      subtitle={joinDetails(...reasons, formatDayOf(event.at))}
      onPress={() => navigation.navigate('ClockEvent', { id: event.id })}
    />
  );
}

export function FlaggedEventList() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ReviewScope>('routed');
  const query = useFlaggedEvents(scope);

  return (
    <PagedList
      query={query}
      header={<ScopeSwitch value={scope} onChange={setScope} />}
      renderItem={(event) => <FlaggedEventRow event={event} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('attendance.team.nothingToReview'),
        message: t('attendance.team.noFlaggedEvents'),
      }}
    />
  );
}
