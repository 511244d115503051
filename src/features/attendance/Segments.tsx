import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { HistorySegment } from './history/HistorySegment';
import { DailyLogSegment } from './log/DailyLogSegment';
import { ScheduleSegment } from './schedule/ScheduleSegment';
import type { SegmentProps } from './segmentProps';

export const SEGMENTS = ['schedule', 'log', 'history'] as const;

export type Segment = (typeof SEGMENTS)[number];

const SEGMENT_COMPONENTS = {
  schedule: ScheduleSegment,
  log: DailyLogSegment,
  history: HistorySegment,
};

export function SegmentTabs(props: { value: Segment; onChange: (segment: Segment) => void }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.tabs.Attendance')}
      choices={SEGMENTS.map((value) => ({ value, label: t(`attendance.segments.${value}`) }))}
      {...props}
    />
  );
}

export function SegmentContent({ segment, ...props }: SegmentProps & { segment: Segment }) {
  const Content = SEGMENT_COMPONENTS[segment];
  return <Content {...props} />;
}
