import type { timeOff as english } from '../en/timeOff';

export const timeOff: typeof english = {};
