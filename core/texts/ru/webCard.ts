export const webCard = {};
