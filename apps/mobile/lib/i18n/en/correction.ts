export const correction = {};
