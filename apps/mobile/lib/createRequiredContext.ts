import { createContext, use, type Context } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}
