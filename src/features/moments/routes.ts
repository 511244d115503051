export const momentScreens = {};

export const momentTabs = {};
