import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

type Params = { segment?: 'schedule' | 'log' | 'history'; date?: string } | undefined;

export function AttendanceScreen(_props: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Attendance')} hasBackButton={false}>
      {null}
    </Screen>
  );
}
