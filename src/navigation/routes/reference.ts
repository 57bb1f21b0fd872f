export const referenceTabs = {};

export const referenceScreens = {};
