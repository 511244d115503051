import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';

export function OpenDayRow({ date, employeeId }: { date: string; employeeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        leading={<DateTile date={date} />}
        title={t('attendance.log.openDay')}
        // Without `pop`, a day and its record could be opened from each other without end.
        onPress={() => navigation.navigate('AttendanceDay', { date, employeeId }, { pop: true })}
      />
    </RowCard>
  );
}
