export const hospitals = {};
