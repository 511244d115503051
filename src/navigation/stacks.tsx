import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { announcementScreens } from '@/features/announcements/routes';
import { approvalScreens } from '@/features/approvals/routes';
import { attendanceScreens, attendanceTabs } from '@/features/attendance/routes';
import { authScreens, oneTimePasswordScreens, signedOutScreens } from '@/features/auth/routes';
import { calendarScreens } from '@/features/calendar/routes';
import { chatScreens, chatTabs } from '@/features/chat/routes';
import { claimScreens } from '@/features/claims/routes';
import { handbookScreens } from '@/features/handbook/routes';
import { homeTabs, moreTabs } from '@/features/home/routes';
import { leaveScreens } from '@/features/leave/routes';
import { mediaScreens } from '@/features/media/routes';
import { momentScreens, momentTabs } from '@/features/moments/routes';
import { notificationScreens } from '@/features/notifications/routes';
import { payslipScreens } from '@/features/payslips/routes';
import { profileScreens } from '@/features/profile/routes';

import { TabBar } from './TabBar';

const SCREEN_OPTIONS = { headerShown: false };

const Tabs = createBottomTabNavigator({
  screenOptions: SCREEN_OPTIONS,
  tabBar: (props) => <TabBar {...props} />,
  screens: { ...homeTabs, ...attendanceTabs, ...chatTabs, ...momentTabs, ...moreTabs },
});

export const SignedInStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: SCREEN_OPTIONS,
  screens: {
    Tabs,
    ...announcementScreens,
    ...approvalScreens,
    ...attendanceScreens,
    ...authScreens,
    ...calendarScreens,
    ...chatScreens,
    ...claimScreens,
    ...handbookScreens,
    ...leaveScreens,
    ...mediaScreens,
    ...momentScreens,
    ...notificationScreens,
    ...payslipScreens,
    ...profileScreens,
  },
});

export const SignedOutStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: signedOutScreens,
});

export const OneTimePasswordStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: oneTimePasswordScreens,
});

type AppParamList = StaticParamList<typeof SignedInStack> & StaticParamList<typeof SignedOutStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
