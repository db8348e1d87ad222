export const mixer = {};
