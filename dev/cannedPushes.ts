import type { PushMessage } from '@/device/push';

export const CANNED_PUSH_TYPES = ['claim', 'announcement', 'channel', 'clock_reminder'] as const;

const CANNED_PUSHES = {
  claim: { title: 'Claim approved', body: 'Daniel Tan approved your claim.' },
  announcement: { title: 'New announcement', body: 'The town hall is on Friday at 15:00.' },
  channel: { title: 'Sales team', body: 'Daniel Tan: Morning all.' },
  clock_reminder: { title: 'Time to clock in', body: 'Your shift starts at 09:00.' },
};

export function createCannedPush(targetType: keyof typeof CANNED_PUSHES): PushMessage {
  const text = CANNED_PUSHES[targetType];
  return { ...text, id: crypto.randomUUID(), targetType, targetId: null, isLocal: true };
}
