export const accident = {};
