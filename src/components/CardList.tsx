import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';

import { CardSegment } from './Card';
import { SectionLabel } from './SectionLabel';
import { Column } from './Stack';
import { useRefreshControl } from './useRefreshControl';

export type CardListLayoutProps<Item> = {
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Neighbouring items with the same label form one section. */
  getSectionLabel?: (item: Item) => string;
  /** `rows` joins a section's items into one card; with `cards` each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Keeps the visible items still when earlier ones change. A new first item is then out of view. */
  maintainsPosition?: boolean;
};

type CardListProps<Item> = CardListLayoutProps<Item> &
  Pick<FlashListProps<Item>, 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'> & {
    items: Item[] | undefined;
    onRefresh: () => Promise<unknown>;
  };

/** A virtualised list with sections and pull to refresh. Place it directly in Screen. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  const { items, renderItem, header, getSectionLabel, layout, onRefresh } = props;
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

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
      maintainVisibleContentPosition={{ disabled: !props.maintainsPosition }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      onEndReached={props.onEndReached}
      ListEmptyComponent={props.ListEmptyComponent}
      ListFooterComponent={props.ListFooterComponent}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
