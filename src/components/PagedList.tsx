import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Page } from '@/services/queryClient';
import { useTheme } from '@/theme';

import { TextButton } from './Button';
import { CardList, type CardListLayoutProps } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { getVisibleData, QueryFallback } from './QueryView';

type PagedListProps<Item> = CardListLayoutProps<Item> & {
  /** From `useInfiniteQuery({ ...listThingsInfiniteOptions(), ...CURSOR_PAGING })`. */
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  empty: EmptyStateProps;
  skeleton?: ReactNode;
  /** Replaces `query.refetch` when the header shows other queries too. */
  onRefresh?: () => Promise<unknown>;
};

/** A virtualised list with paging, pull to refresh and every state. Place it directly in Screen. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, empty, skeleton, onRefresh, ...layoutProps } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = getVisibleData(query)?.pages.flatMap((page) => page.results);

  return (
    <CardList
      {...layoutProps}
      items={items}
      onRefresh={onRefresh ?? query.refetch}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      ListEmptyComponent={
        items ? <EmptyState {...empty} /> : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <TextButton label={t('common.retry')} onPress={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}
