import { useDispatch } from 'react-redux';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useFormatters } from '@/hooks/useFormatters';
import { togglePayAmounts } from '@/store/preferences';

const MASK = '••••••';

/** Formats amounts for the screen, masked while the user has hidden them. */
export function usePayAmounts() {
  const dispatch = useDispatch();
  const { formatAmount } = useFormatters();
  const isHidden = useAppSelector((state) => state.preferences.arePayAmountsHidden);

  function formatPay(minorUnits: number): string {
    if (isHidden) return MASK;
    return (minorUnits < 0 ? '− ' : '') + formatAmount(Math.abs(minorUnits));
  }

  return { isHidden, formatPay, toggleAmounts: () => dispatch(togglePayAmounts()) };
}
