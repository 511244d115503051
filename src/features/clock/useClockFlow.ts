import { useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useDevice } from '@/hooks/useServices';
import type { ClockEvent } from '@/services/generated/types.gen';
import { MINUTE_MS, SECOND_MS } from '@/utils/dates';
import { limitDuration } from '@/utils/timeout';

import { useClockQueue } from './ClockQueueProvider';
import { type ClockState, findMatchingShift } from './clockState';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export type ClockType = ClockEvent['type'];

/** The steps at which the flow waits for the user, each with its own sheet. */
export type ClockPrompt =
  | 'confirmEarlyIn'
  | 'confirmEarlyOut'
  | 'introduction'
  | 'denied'
  | 'servicesOff'
  | 'approximate'
  | 'noFix'
  | 'saveFailed';

type ClockStep = { name: ClockPrompt | 'checking' | 'locating'; type: ClockType };

type SavedEvent = { id: string; tapTimeMs: number; isSending: boolean };

/** From the tap to the saved event: permission, position, then the queue. */
export function useClockFlow(state: ClockState) {
  const { location, haptics, system } = useDevice();
  const { getCompanyDate } = useFormatters();
  const { queue } = useClockQueue();
  const [step, setStep] = useState<ClockStep | null>(null);
  const [savedEvent, setSavedEvent] = useState<SavedEvent | null>(null);

  function getBusinessDate(type: ClockType, timeMs: number): string {
    const workPeriod =
      type === 'in' ? findMatchingShift(state.shifts, timeMs) : state.openWorkSession;
    return workPeriod?.date ?? getCompanyDate(timeMs);
  }

  function reportFailure(name: ClockPrompt, type: ClockType): void {
    haptics.play('error');
    setStep({ name, type });
  }

  async function recordEvent(type: ClockType): Promise<void> {
    // Taken before the fix, so that a slow GPS makes nobody late.
    const tapTimeMs = Date.now();
    setStep({ name: 'locating', type });
    const fix = await limitDuration(location.getFix(), FIX_TIMEOUT_MS).catch(() => null);
    if (!fix) return reportFailure('noFix', type);

    const id = system.createUuid();
    const at = new Date(tapTimeMs).toISOString();
    const isSaved = await queue.save({
      ...fix,
      id,
      type,
      at,
      date: getBusinessDate(type, tapTimeMs),
    });
    if (!isSaved) return reportFailure('saveFailed', type);

    haptics.play('success');
    setStep(null);
    setSavedEvent({ id, tapTimeMs, isSending: true });
    await queue.sync();
    setSavedEvent((event) => (event?.id === id ? { ...event, isSending: false } : event));
  }

  async function requestAccess(type: ClockType): Promise<void> {
    setStep({ name: 'checking', type });
    const access = await location.requestAccess().catch(() => 'denied' as const);
    if (access === 'precise') await recordEvent(type);
    else setStep({ name: access, type });
  }

  async function startClocking(type: ClockType): Promise<void> {
    setSavedEvent(null);
    setStep({ name: 'checking', type });
    // The opposite button appears under the finger, where a double tap would undo the event.
    const previousAt = type === 'out' ? state.openWorkSession?.startAt : state.currentDay.lastOutAt;
    if (previousAt && Math.abs(Date.now() - Date.parse(previousAt)) < MINUTE_MS)
      setStep({ name: type === 'out' ? 'confirmEarlyOut' : 'confirmEarlyIn', type });
    else if (await location.isPermissionUndetermined().catch(() => false))
      setStep({ name: 'introduction', type });
    else await requestAccess(type);
  }

  return {
    step,
    savedEvent,
    startClocking,
    requestAccess,
    recordEvent,
    cancel: () => setStep(null),
    dismissResult: () => setSavedEvent(null),
  };
}

export type ClockFlow = ReturnType<typeof useClockFlow>;
