import { useQuery } from '@tanstack/react-query';

import { getDailyLogOptions } from '@/services/generated/@tanstack/react-query.gen';

export function useDailyLog(date: string, employeeId?: string) {
  return useQuery(getDailyLogOptions({ query: { date, employeeId } }));
}
