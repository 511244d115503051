import { useState } from 'react';

import { useDevice } from './useServices';

/**
 * Returns a function that gives the client `id` for a create request. The server answers a repeated
 * id with the stored record, so a retry of the same `content` reuses its id and an edit does not.
 */
export function useRequestIds(): (content: object) => string {
  const { system } = useDevice();
  const [idsByContent] = useState(() => new Map<string, string>());
  return (content) => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? system.createUuid();
    idsByContent.set(key, id);
    return id;
  };
}
