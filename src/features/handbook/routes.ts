export const handbookScreens = {};
