import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { keysOf } from '@/core/lists';

type Readers = Record<string, (typed: string) => { value?: unknown; error?: string }>;

type Values<Fields extends Readers> = {
  [Key in keyof Fields]: Exclude<ReturnType<Fields[Key]>, { error: string }>['value'];
};

export interface TypedForm<Read> {
  changed: boolean;
  /** Gives nothing, and shows why, while any field cannot be read. */
  read(): Read | undefined;
}

/** Holds each field as it was typed, with the rule that reads it. */
export function useTypedForm<Fields extends Readers>(
  readers: Fields,
  start: { [Key in keyof Fields]?: string },
) {
  type Key = keyof Fields & string;
  const [opened] = useState(start);
  const [typed, setTyped] = useState(opened);
  const [tried, setTried] = useState(false);
  const parse = (key: Key) => readers[key]?.(typed[key] ?? '') ?? {};
  const valueOf = <Name extends Key>(key: Name) => parse(key).value as Values<Fields>[Name] | undefined;
  const set = (key: Key) => (text: string) => setTyped((before) => ({ ...before, [key]: text }));

  return {
    changed: !shallow(opened, typed),
    valueOf,
    set,
    text: (key: Key) => ({
      value: typed[key] ?? '',
      onChangeText: set(key),
      error: tried ? parse(key).error : undefined,
    }),
    choice: <Name extends Key>(key: Name) => ({ value: valueOf(key), onChange: set(key) }),
    read() {
      setTried(true);
      const keys = keysOf<Key>(readers);
      if (keys.some((key) => parse(key).error)) return undefined;
      return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Values<Fields>;
    },
  };
}
