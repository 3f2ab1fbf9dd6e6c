import { FakeClock } from '../../../../dev/mobile/standins/FakeClock';
import { createRefetchScheduler, REFETCH_INTERVAL_MS } from './refetchScheduler';

function createScheduler() {
  const clock = new FakeClock(0);
  const refetch = jest.fn().mockResolvedValue(undefined);
  async function finishInterval() {
    await Promise.resolve();
    clock.advance(REFETCH_INTERVAL_MS);
  }
  return { ...createRefetchScheduler(clock, refetch), refetch, finishInterval };
}

test('merges the changes that arrive during a refetch into one more', async () => {
  const { scheduleRefetch, refetch, finishInterval } = createScheduler();

  for (let count = 0; count < 10; count++) scheduleRefetch('onsite');
  await finishInterval();
  await finishInterval();

  expect(refetch).toHaveBeenCalledTimes(2);
});

test('does not hold one resource behind a slow one', () => {
  const { scheduleRefetch, refetch } = createScheduler();
  refetch.mockReturnValue(new Promise(() => {}));

  scheduleRefetch('onsite');
  scheduleRefetch('requests');

  expect(refetch.mock.calls).toEqual([['onsite'], ['requests']]);
});

test('refetches again after a failure', async () => {
  const { scheduleRefetch, refetch, finishInterval } = createScheduler();
  refetch.mockRejectedValueOnce(new Error('offline'));

  scheduleRefetch('shiftState');
  await finishInterval();
  scheduleRefetch('shiftState');

  expect(refetch).toHaveBeenCalledTimes(2);
});

test('drops the pending refetches when cancelled', async () => {
  const { scheduleRefetch, cancelPending, refetch, finishInterval } = createScheduler();
  scheduleRefetch('onsite');
  scheduleRefetch('onsite');

  cancelPending();
  await finishInterval();

  expect(refetch).toHaveBeenCalledTimes(1);
});
