import { CalendarScreen } from './CalendarScreen';

export const calendarScreens = {
  Calendar: { screen: CalendarScreen, linking: 'calendar' },
};
