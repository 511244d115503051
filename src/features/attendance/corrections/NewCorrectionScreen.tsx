import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

type Params = {
  date: string;
  startAt?: string;
  endAt?: string;
  refusedEventId?: string;
  isMissingClockOut?: boolean;
};

export function NewCorrectionScreen(_props: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  return <Screen title={t('attendance.form.title')}>{null}</Screen>;
}
