export const referenceStrings = {};
