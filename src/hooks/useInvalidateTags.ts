import { useQueryClient } from '@tanstack/react-query';

import { invalidateTags } from '@/services/queryClient';

/** Returns a function for `onSuccess` that refetches the queries tagged with any of `tags`. */
export function useInvalidateTags(tags: readonly string[]): () => void {
  const queryClient = useQueryClient();
  return () => void invalidateTags(queryClient, tags);
}
