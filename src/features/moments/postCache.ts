/** Updates one post in the cached feed and on its own screen, without refetching the feed. */
import type { QueryClient } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { getApiError } from '@/services/apiErrors';
import {
  getPostQueryKey,
  listCommentsInfiniteQueryKey,
  listPostLikersInfiniteQueryKey,
  listPostsInfiniteQueryKey,
} from '@/services/generated/@tanstack/react-query.gen';
import { getPost } from '@/services/generated/sdk.gen';
import type { Post } from '@/services/generated/types.gen';
import {
  listItems,
  type PagedData,
  removeItem,
  replaceItem,
  updatePages,
} from '@/services/pagedData';

export const MOMENT_TAGS = ['posts'];

export const getCreationMs = (post: Post) => Date.parse(post.createdAt);

export function listFeedPosts(queryClient: QueryClient): Post[] {
  return listItems(queryClient.getQueryData<PagedData<Post>>(listPostsInfiniteQueryKey()));
}

function updateFeed(
  queryClient: QueryClient,
  update: (feed: PagedData<Post>) => PagedData<Post>,
): void {
  const queryKey = listPostsInfiniteQueryKey();
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  // The other posts are no fresher than before.
  queryClient.setQueryData<PagedData<Post>>(queryKey, (feed) => feed && update(feed), {
    updatedAt,
  });
}

export function storePost(queryClient: QueryClient, post: Post): void {
  queryClient.setQueryData<Post>(
    getPostQueryKey({ path: { id: post.id } }),
    (cached) => cached && post,
  );
  updateFeed(queryClient, (feed) => {
    const posts = listItems(feed);
    if (posts.some(({ id }) => id === post.id)) return replaceItem(feed, post);
    // A post that is older than the first page arrives with its own page.
    const [firstPage] = feed.pages;
    const oldestPost = firstPage?.nextCursor ? firstPage.results.at(-1) : undefined;
    if (oldestPost && getCreationMs(post) < getCreationMs(oldestPost)) return feed;
    return updatePages(feed, (results, pageIndex) =>
      pageIndex === 0
        ? [post, ...results].sort((a, b) => getCreationMs(b) - getCreationMs(a))
        : results,
    );
  });
}

export function removePost(queryClient: QueryClient, id: string): void {
  updateFeed(queryClient, (feed) => removeItem(feed, id));
  void queryClient.resetQueries({ queryKey: [{ tags: MOMENT_TAGS, path: { id } }] });
}

/** Any failure but a 404 leaves the cached post as it is, until the feed's next refetch. */
export async function refreshPost(queryClient: QueryClient, id: string): Promise<void> {
  const request = { path: { id } };
  void queryClient.invalidateQueries({ queryKey: listCommentsInfiniteQueryKey(request) });
  void queryClient.invalidateQueries({ queryKey: listPostLikersInfiniteQueryKey(request) });
  try {
    storePost(queryClient, (await getPost(request)).data);
  } catch (error) {
    if (getApiError(error)?.status === HttpStatusCode.NotFound) removePost(queryClient, id);
  }
}
