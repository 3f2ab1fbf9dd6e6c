import { useRef, useState } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import { getErrorMessage, isApiError } from '@/lib/api/errorMessage';

import { showSnackbar } from './snackbar';

/** Runs `action` on a press and ignores further presses until it settles. A failure that it does not handle is shown. */
export function usePressAction(action: () => unknown) {
  const { crashReporter } = useAdapters();
  const [isRunning, setIsRunning] = useState(false);
  // State would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      if (!isApiError(error)) crashReporter.recordError(error);
      showSnackbar(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, handlePress: () => void runAction() };
}
