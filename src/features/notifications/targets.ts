import type { IconName } from '@/components/Icon';
import type { Notification } from '@/services/generated/types.gen';
import type { Tone } from '@/theme';

type Target = {
  /** The deep link that opens when there is no `targetId` or no `recordPath`. */
  listPath: string;
  /** The deep link that `/<targetId>` is appended to. */
  recordPath?: string;
  /** The queries that a change to such a record makes stale. */
  tags: string[];
  icon: IconName;
  tone: Tone;
};

export type TargetReference = { targetType: string; targetId: string | null };

const ATTENDANCE_TAGS = ['attendance', 'clock-events', 'shifts', 'home'];
const LEAVE_TAGS = ['leave-requests', 'leave-balances', 'calendar', 'approvals'];

const TARGETS: Record<Notification['targetType'], Target> = {
  announcement: {
    listPath: '/announcements',
    recordPath: '/announcements',
    tags: ['announcements', 'home'],
    icon: 'megaphone-outline',
    tone: 'pink',
  },
  attendance_correction: {
    listPath: '/attendance',
    recordPath: '/corrections',
    tags: ['attendance-corrections', 'approvals', ...ATTENDANCE_TAGS],
    icon: 'create-outline',
    tone: 'accent',
  },
  calendar: {
    listPath: '/calendar',
    tags: [...LEAVE_TAGS, ...ATTENDANCE_TAGS],
    icon: 'calendar-outline',
    tone: 'accent',
  },
  // Chat and Moments update their own queries from the events.
  channel: {
    listPath: '/chat',
    recordPath: '/chat',
    tags: [],
    icon: 'chatbubbles-outline',
    tone: 'info',
  },
  post: {
    listPath: '/moments',
    recordPath: '/moments',
    tags: [],
    icon: 'images-outline',
    tone: 'pink',
  },
  claim: {
    listPath: '/claims',
    recordPath: '/claims',
    tags: ['claims', 'approvals', 'home'],
    icon: 'receipt-outline',
    tone: 'warning',
  },
  clock_event: {
    listPath: '/attendance',
    recordPath: '/clock-events',
    tags: ATTENDANCE_TAGS,
    icon: 'location-outline',
    tone: 'warning',
  },
  clock_reminder: { listPath: '/', tags: [], icon: 'alarm-outline', tone: 'accent' },
  document: {
    listPath: '/handbook',
    recordPath: '/handbook',
    tags: ['documents'],
    icon: 'book-outline',
    tone: 'warning',
  },
  employee: {
    listPath: '/profile',
    tags: ['me', 'approvals', 'home', 'attendance', 'calendar'],
    icon: 'person-outline',
    tone: 'neutral',
  },
  leave_request: {
    listPath: '/leave',
    recordPath: '/leave',
    tags: [...LEAVE_TAGS, ...ATTENDANCE_TAGS],
    icon: 'airplane-outline',
    tone: 'info',
  },
  payslip: {
    listPath: '/payslips',
    recordPath: '/payslips',
    tags: ['payslips'],
    icon: 'wallet-outline',
    tone: 'success',
  },
  shift: { listPath: '/attendance', tags: ATTENDANCE_TAGS, icon: 'time-outline', tone: 'accent' },
};

/** For a type that a newer server has added. */
const UNKNOWN_TARGET: Target = {
  listPath: '/notifications',
  tags: [],
  icon: 'notifications-outline',
  tone: 'neutral',
};

export const INBOX_TAGS = ['notifications', 'home'];

export const ALL_TARGET_TAGS = Object.values(TARGETS).flatMap(({ tags }) => tags);

export function getTarget(targetType: string): Target {
  const targets: Partial<Record<string, Target>> = TARGETS;
  return targets[targetType] ?? UNKNOWN_TARGET;
}

export function getTargetPath({ targetType, targetId }: TargetReference): string {
  const { listPath, recordPath } = getTarget(targetType);
  return recordPath && targetId ? `${recordPath}/${encodeURIComponent(targetId)}` : listPath;
}
