import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Home } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

type WaitingKind = { kind: 'leave' | 'claims' | 'corrections'; count: number };

const KIND_LABEL_KEYS = {
  leave: 'approvals.tabs.leave',
  claims: 'approvals.tabs.claims',
  corrections: 'attendance.team.tabs.corrections',
} as const;

function listWaitingKinds({ leave, claims, attendance }: Home): WaitingKind[] {
  const kinds: WaitingKind[] = [
    { kind: 'leave', count: leave.pendingApprovalCount },
    { kind: 'claims', count: claims.waitingCount },
    { kind: 'corrections', count: attendance.pendingCorrectionCount },
  ];
  return kinds.filter(({ count }) => count > 0);
}

/** With several kinds, each has a shortcut, so that any first approval takes three taps. */
function WaitingApprovals({ kinds }: { kinds: WaitingKind[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const [firstKind] = kinds;
  if (!firstKind) return null;

  const describeKind = ({ kind, count }: WaitingKind) => t(`home.waiting.${kind}`, { count });

  function openKind({ kind }: WaitingKind) {
    if (kind === 'corrections') navigation.navigate('TeamReview');
    else navigation.navigate('Approvals', { tab: kind });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="checkmark-done-outline" tone="warning" />}
        title={t('home.waiting.title', { count: kinds.reduce((sum, { count }) => sum + count, 0) })}
        subtitle={kinds.length === 1 ? describeKind(firstKind) : undefined}
        onPress={() => openKind(firstKind)}
      />
      {kinds.length > 1 && (
        <Row wrap align="stretch" style={styles.shortcuts}>
          {kinds.map((kind) => (
            <Touchable
              key={kind.kind}
              aria-label={describeKind(kind)}
              onPress={() => openKind(kind)}
              style={[styles.shortcut, !isNarrow && styles.equalShortcut]}
            >
              <AppText variant="heading">{kind.count}</AppText>
              <AppText variant="caption" color="muted">
                {t(KIND_LABEL_KEYS[kind.kind])}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}

/** What waits for a manager or an admin. Draws nothing when there is none. */
export function WaitingWork({ home }: { home: Home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toReimburseCount } = home.claims;
  const { unreviewedEventCount } = home.attendance;
  const waitingKinds = listWaitingKinds(home);
  if (waitingKinds.length + toReimburseCount + unreviewedEventCount === 0) return null;

  return (
    <RowCard>
      {waitingKinds.length > 0 && <WaitingApprovals kinds={waitingKinds} />}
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

const useStyles = createStyles(({ colors }) => ({
  shortcuts: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  equalShortcut: { flexBasis: '30%' },
}));
