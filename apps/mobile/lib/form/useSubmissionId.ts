import { useRef } from 'react';

import { useAdapters } from '../adapters/context';

/**
 * Returns a function that gives the id to submit with `values`. Equal values keep their id, so a retry creates nothing.
 * Edited values get a new id, because the server would answer a known id with the record that it already stored.
 */
export function useSubmissionId(): (values: object) => string {
  const { device } = useAdapters();
  const idsByValuesRef = useRef(new Map<string, string>());

  return (values) => {
    const key = JSON.stringify(values);
    const id = idsByValuesRef.current.get(key) ?? device.createUuid();
    idsByValuesRef.current.set(key, id);
    return id;
  };
}
