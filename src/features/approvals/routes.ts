export const approvalScreens = {};
