/** The query tags that filing, deciding or cancelling a correction changes. */
export const CORRECTION_TAGS = [
  'attendance-corrections',
  'attendance',
  'clock-events',
  'approvals',
  'home',
];
