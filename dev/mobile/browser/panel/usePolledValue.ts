import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the latest result of `read`, which runs every `intervalMs`. A failed read keeps the previous value. */
export function usePolledValue<Value>(read: () => Value | Promise<Value>, intervalMs: number): Value | undefined {
  const [value, setValue] = useState<Value>();
  const poll = useEffectEvent(() => void Promise.resolve(read()).then(setValue, () => {}));

  useEffect(() => {
    poll();
    const timer = setInterval(poll, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return value;
}
