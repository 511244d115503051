import { useTranslation } from 'react-i18next';

import { useTheme } from '@/theme';

import { EmptyState } from './EmptyState';
import { Column } from './Stack';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.page }}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Column>
  );
}
