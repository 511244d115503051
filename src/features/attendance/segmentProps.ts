export type SegmentProps = {
  /** The date to show, or any date of the week or month to show. */
  date: string;
  onDateChange: (date: string) => void;
  /** A team member's id. Without it the segment shows the signed-in employee. */
  employeeId?: string;
};
