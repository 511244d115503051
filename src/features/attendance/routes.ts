export const attendanceScreens = {};

export const attendanceTabs = {};
