import type { Parsed } from '../typing/parsed';

/** Owns whatever belongs to no one person or document. */
export const ENTRY = 'entry';

/** A place in the editor. */
export interface Spot {
  /** A person's id, a document's id, or `ENTRY`. */
  ownerId: string;
  key: string;
}

/** Something that stands in the way of Submit. */
export interface Problem extends Spot {
  message: string;
}

export const isAt = (spot: Spot, other: Spot | undefined): boolean =>
  spot.ownerId === other?.ownerId && spot.key === other.key;

interface Checker {
  flag(key: string, message: string): void;
  /** Flags text that cannot be read, and no text where `requiredAs` names what is wanted. */
  read<Value>(key: string, parsed: Parsed<Value>, requiredAs?: string | false): Value | undefined;
}

export function checkerFor(ownerId: string, problems: Problem[]): Checker {
  const flag = (key: string, message: string) => void problems.push({ ownerId, key, message });
  return {
    flag,
    read(key, { value, error }, requiredAs) {
      if (error) flag(key, error);
      else if (value === undefined && requiredAs) flag(key, `${requiredAs} is required.`);
      return value;
    },
  };
}
