import { useQuery, useQueryClient } from '@tanstack/react-query';

import { readAccountValue, removeAccountValue, writeAccountValue } from '@/services/accountStorage';

import { useServices } from './useServices';

/**
 * A JSON value that survives a restart and is removed at sign-out, such as a form's draft.
 * `value` is undefined until it has been read, and null when nothing is stored.
 * Without `rerendersOnChange`, only the first read re-renders the caller.
 */
export function useStoredState<Value>(name: string, { rerendersOnChange = true } = {}) {
  const { session } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [{ storedState: name }];
  const { data: value, isError } = useQuery({
    queryKey,
    queryFn: () => readAccountValue<Value>(name),
    networkMode: 'always',
    staleTime: 'static',
    notifyOnChangeProps: rerendersOnChange ? undefined : ['status'],
    meta: { persist: false },
  });

  async function setValue(newValue: Value | null): Promise<void> {
    // A screen that unmounts at sign-out must not write its draft back.
    if (!session.credentials) return;
    queryClient.setQueryData(queryKey, newValue);
    await (newValue === null ? removeAccountValue(name) : writeAccountValue(name, newValue));
  }

  return { value: isError && value === undefined ? null : value, setValue };
}
