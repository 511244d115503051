import { useServices } from '@/hooks/useServices';
import { getProfileQueryKey } from '@/services/generated/@tanstack/react-query.gen';
import { updateProfile } from '@/services/generated/sdk.gen';
import type { PatchedProfileChangesRequest } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';
import { updateSessionEmployee } from '@/store/session';

/** Returns a function that saves `changes` and shows them everywhere the employee appears. */
export function useSaveProfile(): (changes: PatchedProfileChangesRequest) => Promise<void> {
  const { queryClient, store } = useServices();
  return async (changes) => {
    const { data: profile } = await updateProfile({ body: changes });
    const { photoUrl, preferredName } = profile;
    queryClient.setQueryData(getProfileQueryKey(), profile);
    store.dispatch(updateSessionEmployee({ photoUrl, preferredName }));
    void invalidateTags(queryClient, ['home', 'posts', 'channels', 'announcements', 'calendar']);
  };
}
