import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/services/apiErrors';
import { previewLeaveRequestOptions } from '@/services/generated/@tanstack/react-query.gen';

import type { LeavePeriod } from './useLeaveTexts';

export type LeaveSelection = LeavePeriod & { leaveTypeId: string };

/** Asks the server what `selection` costs. The previous figures stay visible while it answers. */
export function useLeavePreview(selection: LeaveSelection, { isEnabled }: { isEnabled: boolean }) {
  const isOnline = useIsOnline();
  const query = useQuery({
    ...previewLeaveRequestOptions({ query: selection }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // A balance changes with every request, so an earlier answer is not reused.
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const isCurrent = query.data !== undefined && !query.isPlaceholderData;
  return {
    query,
    isCurrent,
    isAcceptable: isCurrent && query.data?.refusal === null,
    /** The server refused the selection itself, so retrying cannot help. */
    isInvalid: getApiError(query.error)?.status === HttpStatusCode.BadRequest,
    /** There are no figures for the selection, and none are loading. */
    isUnavailable: !isCurrent && (!isOnline || (query.isError && !query.isFetching)),
  };
}

export type LeavePreviewState = ReturnType<typeof useLeavePreview>;
