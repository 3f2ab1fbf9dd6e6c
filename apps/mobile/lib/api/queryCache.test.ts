import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateResources } from './queryCache';

test('restarts a first fetch that was in flight when its resource changed', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest
    .fn<Promise<string>, []>()
    .mockImplementationOnce(() => new Promise((resolve) => setImmediate(resolve, 'before the change')))
    .mockResolvedValue('after the change');
  const observer = new QueryObserver(client, { queryKey: ['notifications'] as const, queryFn });
  const unsubscribe = observer.subscribe(() => {});

  await invalidateResources(client, ['notifications']);

  expect(observer.getCurrentResult().data).toBe('after the change');
  unsubscribe();
});
