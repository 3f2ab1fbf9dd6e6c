import type { hours as english } from '../en/hours';

export const hours: typeof english = {};
