const HAPPENINGS = [
  'histories',
  'entries',
  'corrections',
  'item changes',
  'requests',
  'dropped requests',
  'late requests',
  'lost replies',
  '5xx',
  'kills',
  'clock jumps',
  'password resets',
  'rollbacks',
  'damaged files',
  'new phones',
  'lost phones',
  'renumbered',
] as const;

const FAILURES = ['lost', 'doubled', 'changed', 'misnumbered', 'leaked', 'stuck'] as const;

export type Tally = Partial<Record<(typeof HAPPENINGS | typeof FAILURES)[number], number>>;
export type Count = (what: keyof Tally, times?: number) => void;

export class Failure extends Error {
  constructor(
    readonly kind: (typeof FAILURES)[number],
    detail: string,
  ) {
    super(`${kind}: ${detail}`);
  }
}

export const counterOf =
  (tally: Tally): Count =>
  (what, times = 1) => {
    tally[what] = (tally[what] ?? 0) + times;
  };

export const lineOf = (tally: Tally): string =>
  [HAPPENINGS, FAILURES]
    .map((names) => names.map((name) => `${tally[name] ?? 0} ${name}`).join(', '))
    .join('; ');
