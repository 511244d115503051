import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import type { Correction } from '@/services/generated/types.gen';
import type { Tone } from '@/theme';

import { useAttendanceText } from '../useAttendanceText';

const STATUS_TONES: Record<Correction['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function CorrectionStatusChip({ status }: Pick<Correction, 'status'>) {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`attendance.corrections.status.${status}`)} />;
}

export function CorrectionRow({ correction }: { correction: Correction }) {
  const navigation = useNavigation();
  const { formatPeriod } = useAttendanceText();
  return (
    <ListRow
      leading={<DateTile date={correction.date} />}
      title={formatPeriod(correction)}
      subtitle={correction.reason}
      status={<CorrectionStatusChip status={correction.status} />}
      onPress={() => navigation.navigate('Correction', { id: correction.id })}
    />
  );
}
