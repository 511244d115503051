import { createContext, use } from 'react';

import type { SessionEmployee } from '@/services/generated/types.gen';

export const EmployeeContext = createContext<SessionEmployee | null>(null);

/** Returns the signed-in employee. Only for screens behind the sign-in. */
export function useEmployee(): SessionEmployee {
  const employee = use(EmployeeContext);
  if (!employee) throw new Error('useEmployee() was called while signed out');
  return employee;
}
