export const communityTabs = {};

export const communityScreens = {};
