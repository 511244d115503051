import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/utils/dates';

import { useFormatters } from './useFormatters';

/** Returns the time in ms, updated on each multiple of `intervalMs` and in the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const timer = setTimeout(updateNow, intervalMs - (nowMs % intervalMs));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs, nowMs]);

  return nowMs;
}

/** Returns today's `YYYY-MM-DD` in the company's time zone. */
export function useToday(): string {
  return useFormatters().getCompanyDate(useNow());
}
