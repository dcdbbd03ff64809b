import { createContext, use, type Context } from 'react';

/** A context with no default, and the hook that reads it unless `override` has a value. */
export function requiredContext<Value>(
  name: string,
  override?: Context<Value | null>,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequired(): Value {
    const value = (override && use(override)) ?? use(context);
    if (value === null) throw new Error(`Nothing above this screen provides ${name}`);
    return value;
  }
  return [context, useRequired];
}
