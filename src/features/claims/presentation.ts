import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import type { ClaimCategory, ClaimListItem } from '@/services/generated/types.gen';
import type { Tone } from '@/theme';

export type ClaimStatus = ClaimListItem['status'];

type Appearance = { icon: IconName; tone: Tone };

export const STATUS_TONES: Record<ClaimStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  reimbursed: 'success',
};

export const CATEGORY_APPEARANCES: Record<ClaimCategory['icon'], Appearance> = {
  meals: { icon: 'restaurant-outline', tone: 'warning' },
  travel: { icon: 'train-outline', tone: 'info' },
  tolls: { icon: 'ticket-outline', tone: 'success' },
  accommodation: { icon: 'bed-outline', tone: 'accent' },
  supplies: { icon: 'cube-outline', tone: 'pink' },
  medical: { icon: 'medkit-outline', tone: 'danger' },
  entertainment: { icon: 'people-outline', tone: 'pink' },
  other: { icon: 'receipt-outline', tone: 'neutral' },
};

export function getAppearance(claim: ClaimListItem): Appearance {
  return claim.kind === 'mileage'
    ? { icon: 'car-outline', tone: 'info' }
    : CATEGORY_APPEARANCES[claim.categoryIcon ?? 'other'];
}

/** The words for a claim in the user's language. An incomplete draft falls back to its kind. */
export function useClaimLabels() {
  const { t } = useTranslation();
  const { locale, formatNumber } = useFormatters();

  const formatKilometres = (distanceKm: number) =>
    t('common.kilometres', { value: formatNumber(distanceKm) });

  const getCategory = (claim: ClaimListItem) =>
    claim.categoryNames?.[locale] ?? t(`claims.kinds.${claim.kind}`);

  return {
    formatKilometres,
    getCategory,
    getTitle: (claim: ClaimListItem) => claim.title || t(`claims.untitled.${claim.kind}`),
    /** The distance of a trip, or the category of an expense. */
    getSubject: (claim: ClaimListItem) =>
      claim.distanceKm ? formatKilometres(claim.distanceKm) : getCategory(claim),
  };
}
