export const siteForm = {};
