export const chatScreens = {};

export const chatTabs = {};
