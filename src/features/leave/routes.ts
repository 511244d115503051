import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { LeaveApplicationScreen } from './LeaveApplicationScreen';
import { LeaveRequestScreen } from './LeaveRequestScreen';
import { LeaveScreen } from './LeaveScreen';

export const leaveScreens = {
  Leave: { screen: LeaveScreen, linking: 'leave' },
  LeaveApplication: {
    screen: LeaveApplicationScreen,
    linking: 'leave/apply',
    options: FORM_SCREEN_OPTIONS,
  },
  LeaveRequest: { screen: LeaveRequestScreen, linking: 'leave/:id' },
};
