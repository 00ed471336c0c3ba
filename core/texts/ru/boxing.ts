export const boxing = {};
