export const viewSettings = {};
