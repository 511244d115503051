import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextField } from '@/components/form/TextField';
import { ScreenFooter } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { reimburseClaimMutation } from '@/services/generated/@tanstack/react-query.gen';
import type { Claim } from '@/services/generated/types.gen';

import { useClaimFeedback } from './useClaimFeedback';

const MAX_REFERENCE_LENGTH = 100;

export function ReimbursementFooter({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { reportSuccess, reportFailure } = useClaimFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const [reference, setReference] = useState('');
  const reimbursement = useMutation({
    ...reimburseClaimMutation(),
    onSettled: () => setIsConfirming(false),
    onSuccess: (paidClaim) => reportSuccess(paidClaim, t('claims.results.reimbursed')),
    onError: reportFailure,
  });

  return (
    <ScreenFooter>
      <Button
        icon="wallet-outline"
        label={t('claims.reimbursement.mark')}
        requiresNetwork
        onPress={() => setIsConfirming(true)}
        style={{ flex: 1 }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="wallet-outline"
        tone="success"
        title={t('claims.reimbursement.confirmTitle', {
          amount: formatMoney(claim.amount),
          name: claim.employee.name,
        })}
        message={t('claims.reimbursement.confirmMessage')}
        confirm={{
          label: t('claims.reimbursement.confirm'),
          requiresNetwork: true,
          isBusy: reimbursement.isPending,
          onPress: () =>
            reimbursement.mutate({ path: { id: claim.id }, body: { note: reference } }),
        }}
      >
        <TextField
          label={t('claims.reimbursement.reference')}
          value={reference}
          onChangeText={setReference}
          maxLength={MAX_REFERENCE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </ConfirmSheet>
    </ScreenFooter>
  );
}
