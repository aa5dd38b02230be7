export const injury = {};
