import type { ApiClient, Resource } from '@arrivo/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './context';
import { invalidateResources } from './queryCache';

/** Returns a mutation that refetches `resources` when it settles. A failed request may still have been applied. */
export function useApiMutation<Result, Variables = void>(
  resources: readonly Resource[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSettled: () => void invalidateResources(queryClient, resources),
  });
}
