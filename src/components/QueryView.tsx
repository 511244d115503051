import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/services/apiErrors';

import { EmptyState } from './EmptyState';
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

type QueryFallbackProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** What stands in for a query without visible data: missing, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const isOnline = useIsOnline();

  if (isRecordMissing(query)) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('common.missing.title')}
        message={t('common.missing.message')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
}

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
