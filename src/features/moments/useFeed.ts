import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useEmployee } from '@/hooks/useEmployee';
import { listPostsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { Post } from '@/services/generated/types.gen';
import { listItems, type PagedData, updatePages } from '@/services/pagedData';
import { CURSOR_PAGING } from '@/services/queryClient';

import { getCreationMs } from './postCache';

function getNewestMs(feed: PagedData<Post> | undefined): number {
  const [newestPost] = listItems(feed);
  return newestPost ? getCreationMs(newestPost) : 0;
}

/** The feed without the posts that arrived after it was shown, until the reader asks for them. */
export function useFeed() {
  const viewerId = useEmployee().id;
  const options = { ...listPostsInfiniteOptions(), ...CURSOR_PAGING };
  const { data: wholeFeed, refetch } = useInfiniteQuery({ ...options, refetchOnMount: 'always' });
  const [shownUntilMs, setShownUntilMs] = useState(0);
  const isShown = (post: Post) => getCreationMs(post) <= shownUntilMs;
  const query = useInfiniteQuery({
    ...options,
    select: (feed) => updatePages(feed, (posts) => posts.filter(isShown)),
  });

  const posts = listItems(wholeFeed);
  const newPosts = posts.filter((post) => !isShown(post));
  const showNewPosts = () => setShownUntilMs(getNewestMs(wholeFeed));
  // An empty screen has no position to keep, and an author expects to see their own post.
  const showsAtOnce =
    newPosts.length === posts.length || newPosts.some(({ authorId }) => authorId === viewerId);
  if (newPosts.length > 0 && showsAtOnce) showNewPosts();

  return {
    query,
    /** Changes whenever newer posts are shown. */
    shownUntilMs,
    hasNewPosts: newPosts.length > 0,
    showNewPosts,
    async refresh(): Promise<void> {
      setShownUntilMs(getNewestMs((await refetch()).data));
    },
  };
}
