import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/components/Chip';
import type { AttendanceDay } from '@/services/generated/types.gen';

export const STATUS_STYLES = {
  missing_clock_out: { tone: 'danger', icon: undefined },
  late: { tone: 'warning', icon: 'alarm-outline' },
  present: { tone: 'success', icon: 'checkmark' },
  leave: { tone: 'info', icon: 'airplane' },
  excused: { tone: 'neutral', icon: undefined },
  absent: { tone: 'danger', icon: 'close' },
  scheduled: { tone: 'neutral', icon: undefined },
  holiday: { tone: 'pink', icon: 'flag' },
  day_off: { tone: 'neutral', icon: undefined },
} as const satisfies Record<AttendanceDay['status'], Omit<ChipProps, 'label'>>;

export function StatusChip({ status }: Pick<AttendanceDay, 'status'>) {
  const { t } = useTranslation();
  return <Chip label={t(`attendance.status.${status}`)} {...STATUS_STYLES[status]} />;
}
