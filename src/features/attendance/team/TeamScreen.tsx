import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function TeamScreen() {
  const { t } = useTranslation();
  return <Screen title={t('attendance.team.title')}>{null}</Screen>;
}
