export const announcementScreens = {};
