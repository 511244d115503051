import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

import { type ClaimStatus, STATUS_TONES } from './presentation';

export function StatusChip({ status }: { status: ClaimStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`claims.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
