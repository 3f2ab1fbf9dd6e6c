export const onsite = {};
