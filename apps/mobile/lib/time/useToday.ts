import { useFormatter } from './context';
import { useNow } from './useNow';

/** Returns the organization's current `YYYY-MM-DD` date. */
export function useToday(): string {
  return useFormatter().getDate(useNow());
}
