export const rank = {};
