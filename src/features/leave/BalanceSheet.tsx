import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { LeaveBalance } from '@/services/generated/types.gen';

import { getTypeTone } from './leaveTypes';

/** Shows how a balance adds up. */
export function BalanceSheet({ balance, onClose }: { balance: LeaveBalance; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const [isApplying, setIsApplying] = useState(false);
  const { leaveType, year, entitled, carriedIn, carriedOut, taken, pending, remaining } = balance;
  const formatFigure = (count: number) => t('leave.days', { count });

  function openApplication() {
    onClose();
    navigation.navigate('LeaveApplication', { leaveTypeId: leaveType.id });
  }

  return (
    <Sheet
      isOpen={!isApplying}
      onClose={onClose}
      onClosed={openApplication}
      title={`${leaveType.names[locale]} · ${year}`}
    >
      <RowCard>
        <DetailRow
          label={t('leave.balance.entitlement')}
          value={formatFigure(entitled - carriedIn + carriedOut)}
        />
        {carriedIn > 0 && (
          <DetailRow
            label={t('leave.balance.carriedIn', { year: year - 1 })}
            value={formatFigure(carriedIn)}
          />
        )}
        {carriedOut > 0 && (
          <DetailRow
            label={t('leave.balance.carriedOut', { year: year + 1 })}
            value={formatFigure(carriedOut)}
          />
        )}
        <DetailRow label={t('leave.balance.takenLabel')} value={formatFigure(taken)} />
        <DetailRow label={t('leave.status.pending')} value={formatFigure(pending)} />
        <DetailRow
          label={t('leave.balance.left')}
          value={formatFigure(remaining)}
          tone={remaining < 0 ? 'danger' : getTypeTone(leaveType)}
        />
      </RowCard>
      <Button label={t('leave.apply.title')} requiresNetwork onPress={() => setIsApplying(true)} />
    </Sheet>
  );
}
