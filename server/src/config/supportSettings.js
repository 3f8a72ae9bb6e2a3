export const supportSettings = {};
