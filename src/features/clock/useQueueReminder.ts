import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useEmployee } from '@/hooks/useEmployee';
import { useDevice } from '@/hooks/useServices';
import { HOUR_MS } from '@/utils/dates';

import { useLocalClockEvents } from './useLocalClockEvents';

/** Half of the 24 h after which the server refuses a queued event. */
const REMINDER_DELAY_MS = 12 * HOUR_MS;

/** The reminder outlives a sign-out, as the queued events do. */
export function useQueueReminder(): void {
  const { t } = useTranslation();
  const { push } = useDevice();
  const id = `clock-queue:${useEmployee().id}`;
  const oldestEventAt = useLocalClockEvents().queuedEvents[0]?.at;

  useEffect(() => {
    const reminderTimeMs = oldestEventAt ? Date.parse(oldestEventAt) + REMINDER_DELAY_MS : 0;
    if (reminderTimeMs <= Date.now()) {
      void push.cancelReminder(id);
      return;
    }
    void push.scheduleReminder({
      id,
      at: new Date(reminderTimeMs),
      title: t('clock.reminder.title'),
      body: t('clock.reminder.body'),
    });
  }, [id, oldestEventAt, push, t]);
}
