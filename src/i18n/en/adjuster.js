export const adjuster = {};
