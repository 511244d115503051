import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

type OfflineStatusProps = { version: number; savedVersion: number | undefined };

export function OfflineStatus({ version, savedVersion }: OfflineStatusProps) {
  const { t } = useTranslation();
  if (savedVersion === undefined) return null;
  return savedVersion < version ? (
    <Chip tone="info" icon="refresh" label={t('handbook.newVersion')} />
  ) : (
    <Chip tone="success" icon="checkmark" label={t('handbook.availableOffline')} />
  );
}
