import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/services/apiErrors';
import type { Tone } from '@/theme';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Skeleton, SkeletonRows } from './Skeleton';

export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

const isRecordMissing = (query: QueryState<unknown>) =>
  getApiError(query.error)?.status === HttpStatusCode.NotFound;

/** A 404 hides cached data too: the record is gone, or the reader has lost access. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isRecordMissing(query) ? undefined : query.data;
}

type Failure = EmptyStateProps & { tone: Tone };

/** Returns why `query` has no data, or null while it is loading. */
function useFailure(query: QueryState<unknown>): Failure | null {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const isOnline = useIsOnline();

  if (isRecordMissing(query)) {
    return {
      icon: 'search-outline',
      tone: 'neutral',
      title: t('common.missing.title'),
      message: t('common.missing.message'),
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      title: t('common.offline.title'),
      message: t('common.offline.message'),
    };
  }
  if (!query.error || query.isFetching) return null;
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: t('common.loadFailed'),
    message: getErrorMessage(query.error),
    action: { label: t('common.retry'), icon: 'refresh', onPress: query.refetch },
  };
}

type QueryFallbackProps = {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** Shows a failure as a Notice, for a place below tall content. */
  isCompact?: boolean;
};

/** What stands in for a query without visible data: missing, offline, failed or loading. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps) {
  const failure = useFailure(query);
  if (!failure) return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
  if (!isCompact) return <EmptyState {...failure} />;
  const { action, ...notice } = failure;
  return (
    <Notice
      {...notice}
      trailing={
        action && <IconButton icon="refresh" label={action.label} onPress={action.onPress} />
      }
    />
  );
}

type QueryViewProps<Data> = QueryFallbackProps & {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  const data = getVisibleData(props.query);
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}
