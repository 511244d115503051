import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { LeaveRequest } from '@/services/generated/types.gen';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<LeaveRequest['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function LeaveStatusChip({ status }: Pick<LeaveRequest, 'status'>) {
  const { t } = useTranslation();
  return <Chip label={t(`leave.status.${status}`)} tone={STATUS_TONES[status]} />;
}
