export const calendarScreens = {};
