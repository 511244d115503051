import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import type { PayYear } from '@/services/generated/types.gen';
import { createStyles, radius, spacing } from '@/theme';

import { usePayAmounts } from './usePayAmounts';

export const NET_PAY_CARD_HEIGHT = 150;

type NetPayCardProps = { label: string; totals: Omit<PayYear, 'year'> };

export function NetPayCard({ label, totals: { gross, totalDeductions, net } }: NetPayCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHidden, formatPay, toggleAmounts } = usePayAmounts();
  // The bar's proportions would hint at the hidden amounts.
  const segments = isHidden
    ? [{ size: 1, style: styles.hiddenSegment }]
    : [
        { size: net.minorUnits, style: styles.netSegment },
        { size: totalDeductions.minorUnits, style: styles.deductionSegment },
      ];

  return (
    <HeroCard>
      <Row style={styles.header}>
        <AppText variant="label" color="onHeroMuted" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          variant="hero"
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(isHidden ? 'payslips.showAmounts' : 'payslips.hideAmounts')}
          onPress={toggleAmounts}
        />
      </Row>
      <Row accessible wrap align="baseline" style={styles.figures}>
        <AppText variant="display" color="onHero">
          {formatPay(net.minorUnits)}
        </AppText>
        <AppText variant="bodyStrong" color="onHeroMuted">
          {net.currency}
        </AppText>
      </Row>
      <View style={styles.bar}>
        {segments
          .filter(({ size }) => size > 0)
          .map(({ size, style }, index) => (
            <View key={index} style={[styles.segment, style, { flexGrow: size }]} />
          ))}
      </View>
      <Row wrap justify="space-between" style={styles.figures}>
        <AppText variant="small" color="onHeroMuted">
          {t('payslips.grossAmount', { amount: formatPay(gross.minorUnits) })}
        </AppText>
        <AppText variant="small" color="onHeroMuted">
          {t('payslips.deductionsAmount', { amount: formatPay(totalDeductions.minorUnits) })}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The button's touch target overlaps the card's padding.
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  label: { flex: 1 },
  figures: { columnGap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  segment: { height: 7, borderRadius: radius.pill },
  netSegment: { backgroundColor: colors.heroPositive },
  deductionSegment: { backgroundColor: colors.heroNegative },
  hiddenSegment: { backgroundColor: colors.heroFill },
}));
