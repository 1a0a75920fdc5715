import { use, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>, what: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This screen needs ${what}.`);
  return value;
}
