import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Screen } from '@/components/Screen';

import { type Segment, SegmentContent, SegmentTabs } from '../Segments';

type TeamMemberParams = { employeeId: string; name: string; date: string };

/** A team member's month, with their schedule and daily log one tap away. */
export function TeamMemberScreen({ route: { params } }: StaticScreenProps<TeamMemberParams>) {
  const [segment, setSegment] = useState<Segment>('history');
  const [date, setDate] = useState(params.date);

  function changeSegment(newSegment: Segment) {
    setSegment(newSegment);
    setDate(params.date);
  }

  return (
    <Screen title={params.name} toolbar={<SegmentTabs value={segment} onChange={changeSegment} />}>
      <SegmentContent
        segment={segment}
        date={date}
        onDateChange={setDate}
        employeeId={params.employeeId}
      />
    </Screen>
  );
}
