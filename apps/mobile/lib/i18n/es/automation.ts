import type { automation as english } from '../en/automation';

export const automation: typeof english = {};
