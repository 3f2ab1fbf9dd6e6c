import type { siteForm as english } from '../en/siteForm';

export const siteForm: typeof english = {};
