import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { AttendanceScreen } from './AttendanceScreen';
import { CorrectionScreen } from './corrections/CorrectionScreen';
import { CorrectionsScreen } from './corrections/CorrectionsScreen';
import { NewCorrectionScreen } from './corrections/NewCorrectionScreen';
import { ClockEventScreen } from './log/ClockEventScreen';
import { DayScreen } from './log/DayScreen';
import { TeamMemberScreen } from './team/TeamMemberScreen';
import { TeamReviewScreen } from './team/TeamReviewScreen';
import { TeamScreen } from './team/TeamScreen';

// A screen with `linking: null` needs parameters that a link does not carry.
export const attendanceScreens = {
  AttendanceDay: { screen: DayScreen, linking: null },
  ClockEvent: { screen: ClockEventScreen, linking: 'clock-events/:id' },
  Correction: { screen: CorrectionScreen, linking: 'corrections/:id' },
  Corrections: { screen: CorrectionsScreen, linking: 'corrections' },
  NewCorrection: { screen: NewCorrectionScreen, linking: null, options: FORM_SCREEN_OPTIONS },
  Team: { screen: TeamScreen, linking: 'team' },
  TeamMember: { screen: TeamMemberScreen, linking: null },
  TeamReview: { screen: TeamReviewScreen, linking: 'team/review' },
};

export const attendanceTabs = { Attendance: { screen: AttendanceScreen, linking: 'attendance' } };
