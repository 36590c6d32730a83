import { use, type Context } from 'react';

/** Reads a context that has no default. */
export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This part is outside its provider');
  return value;
}
