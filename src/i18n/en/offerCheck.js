export const offerCheck = {};
