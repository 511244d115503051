import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { listCorrectionsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/services/queryClient';
import { addDays } from '@/utils/dates';

import { CorrectionRow } from './CorrectionRow';

export function CorrectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const yesterday = addDays(useToday(), -1);
  const query = useInfiniteQuery({
    ...listCorrectionsInfiniteOptions(),
    ...CURSOR_PAGING,
  });
  const requestAction = {
    label: t('attendance.form.title'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('NewCorrection', { date: yesterday }),
  };

  return (
    <Screen
      title={t('attendance.corrections.title')}
      actions={<IconButton variant="primary" icon="add" {...requestAction} />}
    >
      <PagedList
        query={query}
        getSectionLabel={(correction) => formatDate(correction.date, 'monthYear')}
        renderItem={(correction) => <CorrectionRow correction={correction} />}
        empty={{
          icon: 'create-outline',
          title: t('attendance.corrections.emptyTitle'),
          message: t('attendance.corrections.emptyMessage'),
          action: requestAction,
        }}
      />
    </Screen>
  );
}
