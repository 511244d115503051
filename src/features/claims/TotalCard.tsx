import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { SkeletonBlock } from '@/components/Skeleton';
import type { Money } from '@/services/generated/types.gen';
import { radius } from '@/theme';

import { AmountText } from './AmountText';

export function TotalCard(props: { label: string; amount: Money; caption: string }) {
  return (
    <HeroCard accessible>
      <AppText variant="label" color="onHeroMuted">
        {props.label}
      </AppText>
      <AmountText money={props.amount} isLarge isOnHero />
      <AppText variant="small" color="onHeroMuted">
        {props.caption}
      </AppText>
    </HeroCard>
  );
}

export function TotalCardSkeleton() {
  return <SkeletonBlock height={126} borderRadius={radius.hero} />;
}
