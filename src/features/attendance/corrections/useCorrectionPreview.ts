import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { getApiError } from '@/services/apiErrors';
import { previewCorrectionOptions } from '@/services/generated/@tanstack/react-query.gen';

import type { Period } from './correctionPeriod';

/** Asks the server what `period` would do to its day. A network failure is not a refusal. */
export function useCorrectionPreview(period: Period, { enabled }: { enabled: boolean }) {
  const { getErrorMessage } = useErrorMessages('attendance');
  const query = {
    startAt: useDebouncedValue(period.startAt),
    endAt: useDebouncedValue(period.endAt),
  };
  const { data, error, isPlaceholderData } = useQuery({
    ...previewCorrectionOptions({ query }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
    enabled,
  });
  const isCurrent = query.startAt === period.startAt && query.endAt === period.endAt;

  return {
    effect: error ? undefined : data,
    isOutdated: !isCurrent || isPlaceholderData,
    refusal: isCurrent && getApiError(error) ? getErrorMessage(error) : undefined,
  };
}
