export const estimate = {};
