import { useRef } from 'react';

import { useAdapters } from '../adapters/context';

/**
 * Returns a function that gives the id for a create request. The same input keeps its id, so a retry creates nothing.
 * Edited input gets a new one, or the server would answer with the record of an attempt whose reply was lost.
 */
export function useIdempotencyKey(): (input: object) => string {
  const { device } = useAdapters();
  const lastAttemptRef = useRef<{ serializedInput: string; id: string }>(undefined);

  return (input) => {
    const serializedInput = JSON.stringify(input);
    if (lastAttemptRef.current?.serializedInput !== serializedInput) {
      lastAttemptRef.current = { serializedInput, id: device.createUuid() };
    }
    return lastAttemptRef.current.id;
  };
}
