import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useHome } from '@/hooks/useHome';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { updateProfile } from '@/services/generated/sdk.gen';
import { invalidateTags } from '@/services/queryClient';
import { markPreferencesSynced } from '@/store/preferences';
import { updateSessionEmployee } from '@/store/session';

/** Adopts the employee from each fresh /home, and sends the theme and language chosen here. */
export function useAccountSync(): void {
  const { store, queryClient } = useServices();
  const isOnline = useIsOnline();
  const { data: home, dataUpdatedAt, isFetchedAfterMount, isError } = useHome();
  const unsyncedChoices = useAppSelector((state) => state.preferences.unsyncedChoices);
  const fetchedEmployee = isFetchedAfterMount && !isError ? home?.employee : undefined;

  useEffect(() => {
    if (fetchedEmployee) store.dispatch(updateSessionEmployee(fetchedEmployee));
  }, [fetchedEmployee, store]);

  useEffect(() => {
    if (!isOnline || Object.keys(unsyncedChoices).length === 0) return;
    updateProfile({ body: unsyncedChoices }).then(
      () => {
        store.dispatch(markPreferencesSynced(unsyncedChoices));
        // Replaces a /home request in flight, which would bring the earlier values back.
        void invalidateTags(queryClient, ['home', 'me']);
      },
      // The choices stay unsynced and are sent again when `dataUpdatedAt` or `isOnline` changes.
      () => {},
    );
  }, [unsyncedChoices, isOnline, dataUpdatedAt, store, queryClient]);
}
