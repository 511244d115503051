import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SkeletonBlock } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LeaveBalance } from '@/services/generated/types.gen';
import { spacing } from '@/theme';

import { getTypeTone } from './leaveTypes';

const MIN_CARD_WIDTH = 120;

type BalanceCardProps = { balance: LeaveBalance; showsUsage?: boolean };

function BalanceCard({ balance, showsUsage }: BalanceCardProps) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { leaveType, remaining, entitled, taken, pending } = balance;
  const usage = [
    t('leave.balance.taken', { days: taken }),
    pending > 0 && t('leave.balance.pending', { days: pending }),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <AppText variant="smallStrong">{leaveType.names[locale]}</AppText>
        <Row wrap align="baseline" style={isNarrow ? styles.stackedRemaining : styles.remaining}>
          <AppText variant="title" tone={remaining < 0 ? 'danger' : undefined}>
            {remaining}
          </AppText>
          <AppText variant="small" color="muted">
            {t('leave.balance.leftOf', { count: entitled })}
          </AppText>
        </Row>
      </View>
      <ProgressBar fraction={remaining / entitled} tone={getTypeTone(leaveType)} />
      {showsUsage && (
        <AppText variant="small" color="muted" style={styles.usage}>
          {usage.filter(Boolean).join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

type BalanceGridProps = Pick<BalanceCardProps, 'showsUsage'> & {
  balances: LeaveBalance[];
  onPress: (balance: LeaveBalance) => void;
};

export function BalanceGrid({ balances, showsUsage, onPress }: BalanceGridProps) {
  // With large text each card takes a row, so that a type's name is not broken inside a word.
  const minWidth = MIN_CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row wrap gap="md" align="stretch">
      {balances.map((balance) => (
        <Touchable
          key={balance.leaveTypeId}
          onPress={() => onPress(balance)}
          style={[styles.cell, { minWidth }]}
        >
          <BalanceCard balance={balance} showsUsage={showsUsage} />
        </Touchable>
      ))}
    </Row>
  );
}

export function BalanceGridSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <Row wrap gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={120} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: spacing.sm, padding: 14 },
  figures: { gap: 2 },
  remaining: { columnGap: spacing.xs },
  stackedRemaining: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  usage: { fontSize: 12, lineHeight: 16 },
});
