import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Home } from '@/services/generated/types.gen';

/** What waits for a manager or an admin. Draws nothing when there is none. */
export function WaitingWork({ home }: { home: Home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toReimburseCount } = home.claims;
  const { unreviewedEventCount } = home.attendance;
  const waitingKinds = (
    [
      { kind: 'leave', count: home.leave.pendingApprovalCount },
      { kind: 'claims', count: home.claims.waitingCount },
      { kind: 'corrections', count: home.attendance.pendingCorrectionCount },
    ] as const
  ).filter(({ count }) => count > 0);
  const waitingCount = waitingKinds.reduce((sum, { count }) => sum + count, 0);
  const hasOnlyCorrections = waitingKinds[0]?.kind === 'corrections';
  if (waitingCount + toReimburseCount + unreviewedEventCount === 0) return null;

  return (
    <RowCard>
      {waitingCount > 0 && (
        <ListRow
          leading={<IconTile icon="checkmark-done-outline" tone="warning" />}
          title={t('home.waiting.title', { count: waitingCount })}
          subtitle={waitingKinds
            .map(({ kind, count }) => t(`home.waiting.${kind}`, { count }))
            .join(' · ')}
          onPress={() =>
            hasOnlyCorrections ? navigation.navigate('Team') : navigation.navigate('Approvals')
          }
        />
      )}
      {unreviewedEventCount > 0 && (
        <ListRow
          leading={<IconTile icon="flag-outline" tone="danger" />}
          title={t('home.flagged', { count: unreviewedEventCount })}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      {toReimburseCount > 0 && (
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="success" />}
          title={t('home.toReimburse', { count: toReimburseCount })}
          onPress={() => navigation.navigate('Reimbursements')}
        />
      )}
    </RowCard>
  );
}
