import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { Money } from '@/services/generated/types.gen';

type AmountTextProps = { money: Money; isLarge?: boolean; isOnHero?: boolean };

/** An amount followed by its currency in smaller type. */
export function AmountText({ money, isLarge, isOnHero }: AmountTextProps) {
  const { formatAmount } = useFormatters();
  return (
    <AppText variant={isLarge ? 'display' : 'bodyStrong'} color={isOnHero ? 'onHero' : 'text'}>
      {formatAmount(money.minorUnits)}{' '}
      <AppText
        variant={isLarge ? 'bodyStrong' : 'smallStrong'}
        color={isOnHero ? 'onHeroMuted' : 'muted'}
        style={{ letterSpacing: 0 }}
      >
        {money.currency}
      </AppText>
    </AppText>
  );
}
