import { showSnackbar } from '@/components/ui/snackbar';
import { getClockErrorMessage } from '@/features/clock/clockService';

/** Runs an action of the clock, and tells the member when it was not saved. */
export async function runClockAction(action: () => Promise<unknown>): Promise<void> {
  await action().catch((error: unknown) => showSnackbar(getClockErrorMessage(error)));
}
