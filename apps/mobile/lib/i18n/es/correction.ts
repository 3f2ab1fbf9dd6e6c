import type { correction as english } from '../en/correction';

export const correction: typeof english = {};
