/** The queries that a change to a leave request affects. */
export const LEAVE_TAGS = [
  'leave-requests',
  'leave-balances',
  'approvals',
  'calendar',
  'attendance',
  'home',
];
