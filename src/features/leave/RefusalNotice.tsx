import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LeavePreview } from '@/services/generated/types.gen';

import type { LeavePreviewState } from './useLeavePreview';
import { useLeaveTexts } from './useLeaveTexts';

/** Says why the selection cannot be submitted, and what to change. */
export function RefusalNotice({ state }: { state: LeavePreviewState }) {
  const { t } = useTranslation();
  const { translateCode, getErrorMessage } = useErrorMessages('leave');
  const { formatPeriod, formatTypeAndDays } = useLeaveTexts();
  const isOnline = useIsOnline();
  const { data: preview, error, refetch } = state.query;

  function getBalanceAdvice({ charges }: LeavePreview): string | undefined {
    const charge = charges.find(({ days, balance }) => days > 0 && days > balance.remaining);
    if (!charge) return undefined;
    const { year, remaining } = charge.balance;
    if (remaining <= 0) return t('leave.advice.noneLeft', { year });
    const count = charge.days - remaining;
    return charges.length > 1
      ? t('leave.advice.shortenInYear', { count, year })
      : t('leave.advice.shorten', { count });
  }

  function getAdvice(refusedPreview: LeavePreview): string | undefined {
    const { refusal, overlappingRequest } = refusedPreview;
    if (refusal === 'exceeds_balance') return getBalanceAdvice(refusedPreview);
    if (refusal === 'overlaps_request' && overlappingRequest) {
      return `${formatTypeAndDays(overlappingRequest)} · ${formatPeriod(overlappingRequest)}`;
    }
    if (refusal === 'half_day_not_allowed') return undefined;
    return t('leave.advice.chooseWorkingDay');
  }

  if (state.isInvalid) return <Notice isAlert tone="danger" title={getErrorMessage(error)} />;
  if (state.isUnavailable) {
    return isOnline ? (
      <Notice
        isAlert
        tone="warning"
        title={t('leave.apply.previewFailed')}
        trailing={<TextButton label={t('common.retry')} onPress={refetch} />}
      />
    ) : (
      <Notice tone="neutral" icon="cloud-offline-outline" title={t('leave.apply.offline')} />
    );
  }
  if (!state.isCurrent || !preview?.refusal) return null;
  return (
    <Notice
      isAlert
      tone="danger"
      title={translateCode(preview.refusal)}
      message={getAdvice(preview)}
    />
  );
}
