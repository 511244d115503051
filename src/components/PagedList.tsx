import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import type { Page } from '@/services/queryClient';
import { spacing, useTheme } from '@/theme';

import { TextButton } from './Button';
import { CardSegment } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { getVisibleData, QueryFallback } from './QueryView';
import { SectionLabel } from './SectionLabel';
import { Column } from './Stack';
import { useRefreshControl } from './useRefreshControl';

type PagedListProps<Item> = {
  /** From `useInfiniteQuery({ ...listThingsInfiniteOptions(), ...CURSOR_PAGING })`. */
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Neighbouring items with the same label form one section. */
  getSectionLabel?: (item: Item) => string;
  /** `rows` joins a section's items into one card; with `cards` each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Replaces `query.refetch` when the header shows other queries too. */
  onRefresh?: () => Promise<unknown>;
};

/** A virtualised list with paging, pull to refresh and every state. Place it directly in Screen. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, header, getSectionLabel, layout = 'rows' } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(props.onRefresh ?? query.refetch);
  const items = getVisibleData(query)?.pages.flatMap((page) => page.results);

  function renderEntry({ item, index }: { item: Item; index: number }) {
    const label = getSectionLabel?.(item);
    const isBoundary = (neighbor: Item | undefined) =>
      !neighbor || getSectionLabel?.(neighbor) !== label;
    const isFirst = isBoundary(items?.[index - 1]);
    const isLast = isBoundary(items?.[index + 1]);
    return (
      <Column gap="md" style={(isLast || layout === 'cards') && styles.spaced}>
        {isFirst && label ? <SectionLabel label={label} /> : null}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </CardSegment>
        )}
      </Column>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderEntry}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item added at the top is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        items ? (
          <EmptyState {...props.empty} />
        ) : (
          <QueryFallback query={query} skeleton={props.skeleton} />
        )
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

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
