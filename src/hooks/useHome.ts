import { useQuery } from '@tanstack/react-query';

import { getHomeOptions } from '@/services/generated/@tanstack/react-query.gen';

/** The one request behind Home, the tab badges and the counts on More. */
export function useHome() {
  return useQuery(getHomeOptions());
}
