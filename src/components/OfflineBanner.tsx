import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import { getHomeQueryKey } from '@/services/generated/@tanstack/react-query.gen';
import { createStyles, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDateTime, getCompanyDate } = useFormatters();
  const today = useToday();
  // The sign-in screen appears before the previous employee's cache has been cleared.
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const homeState = useQueryClient().getQueryState(getHomeQueryKey());
  const updatedAtMs = isSignedIn && homeState ? homeState.dataUpdatedAt : 0;
  const formatUpdate = getCompanyDate(updatedAtMs) === today ? formatTime : formatDateTime;

  return (
    <Row role="status" gap="sm" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="neutral" />
      <AppText variant="smallStrong" tone="neutral" style={styles.text}>
        {updatedAtMs
          ? t('common.offline.bannerWithTime', { time: formatUpdate(updatedAtMs) })
          : t('common.offline.banner')}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    paddingVertical: 7,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.neutral.background,
  },
  text: { flexShrink: 1 },
}));
