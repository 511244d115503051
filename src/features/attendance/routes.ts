import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { AttendanceScreen } from './AttendanceScreen';
import { NewCorrectionScreen } from './corrections/NewCorrectionScreen';
import { TeamScreen } from './team/TeamScreen';

export const attendanceScreens = {
  NewCorrection: { screen: NewCorrectionScreen, options: FORM_SCREEN_OPTIONS },
  Team: { screen: TeamScreen, linking: 'team' },
};

export const attendanceTabs = { Attendance: { screen: AttendanceScreen, linking: 'attendance' } };
