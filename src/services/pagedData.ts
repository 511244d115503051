/** Reads and edits the cached pages of a cursor-paged list. */
import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from './queryClient';

export type PagedData<Item> = InfiniteData<Page<Item>>;

export function listItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

export function updatePages<Item>(
  data: PagedData<Item>,
  updateResults: (results: Item[], pageIndex: number) => Item[],
): PagedData<Item> {
  const pages = data.pages.map((page, index) => ({
    ...page,
    results: updateResults(page.results, index),
  }));
  return { ...data, pages };
}

export function replaceItem<Item extends { id: string }>(
  data: PagedData<Item>,
  item: Item,
): PagedData<Item> {
  return updatePages(data, (results) =>
    results.map((other) => (other.id === item.id ? item : other)),
  );
}

export function removeItem<Item extends { id: string }>(
  data: PagedData<Item>,
  id: string,
): PagedData<Item> {
  return updatePages(data, (results) => results.filter((item) => item.id !== id));
}

/** Makes `item` the first item, also when the list already has it. */
export function prependItem<Item extends { id: string }>(
  data: PagedData<Item>,
  item: Item,
): PagedData<Item> {
  return updatePages(removeItem(data, item.id), (results, pageIndex) =>
    pageIndex === 0 ? [item, ...results] : results,
  );
}
