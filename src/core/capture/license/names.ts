const DELIMITER = /[,$@]/;
/** Without I and V, which are initials more often. */
const SUFFIX = /^(.+?)[ ,]+([JS]R\.?|II|III|IV|\d(?:ST|ND|RD|TH))$/i;
const ENDS_IN_INITIAL = /^\S{2,} \w\.?$/;

interface Name {
  firstName?: string;
  middleName?: string;
  lastName?: string;
  suffix?: string;
}

type GivenNames = Pick<Name, 'firstName' | 'middleName'>;

const partsOf = (text: string) => text.split(DELIMITER).map((part) => part.trim().replace(/^NONE$/i, ''));
const wordsOf = (text: string) => text.split(/\s+/);
const joined = (parts: string[]) => parts.filter(Boolean).join(' ') || undefined;

const given = ([first, ...middle]: string[]): GivenNames => ({
  firstName: first || undefined,
  middleName: joined(middle),
});

/** Given names that share one value are set apart by commas or, failing that, by spaces. */
const splitGiven = (text = '') => given(DELIMITER.test(text) ? partsOf(text) : wordsOf(text));

function withoutSuffix(text: string): [rest: string, suffix?: string] {
  const [, rest = text, suffix] = SUFFIX.exec(text) ?? [];
  return [rest, suffix];
}

/** Reads a name that is written in one value. */
export function readFullName(text: string, issuer?: string): Name {
  const [name, suffix] = withoutSuffix(text);
  const delimited = DELIMITER.test(name);
  if (!delimited || issuer === 'CO') {
    const parts = delimited ? partsOf(name).filter(Boolean) : wordsOf(name);
    return { lastName: parts.pop(), ...given(parts), suffix };
  }
  const [family = '', first = '', middle, lastPart] = partsOf(name);
  const [lastName, familySuffix] = withoutSuffix(family);
  return {
    lastName,
    ...(middle === undefined ? splitGiven(first) : given([first, middle])),
    suffix: suffix ?? familySuffix ?? (lastPart || undefined),
  };
}

/** Reads the name from whichever elements this version of the standard puts it in. */
export function readName(values: Map<string, string | undefined>, issuer?: string): Name {
  const whole = readFullName(values.get('DAA') ?? '', issuer);
  const [lastName, suffix] = withoutSuffix(values.get('DCS') ?? values.get('DAB') ?? whole.lastName ?? '');
  const names = readGivenNames(values, issuer) ?? whole;
  return {
    ...names,
    lastName,
    suffix: values.get('DCU') ?? values.get('DAE') ?? suffix ?? names.suffix ?? whole.suffix,
  };
}

function readGivenNames(values: Map<string, string | undefined>, issuer?: string): Name | undefined {
  const [first, suffix] = withoutSuffix(values.get('DAC') ?? values.get('DCT') ?? '');
  if (!first) return undefined;

  const middle = joined(partsOf(values.get('DAD') ?? ''));
  // MARY ANN is one first name in DAC, except in Wyoming, which puts the middle name there too.
  const holdsBoth = !values.get('DAC') || (!middle && (issuer === 'WY' || ENDS_IN_INITIAL.test(first)));
  const { firstName, middleName } = holdsBoth ? splitGiven(first) : given(partsOf(first));
  return { firstName, middleName: middle ?? middleName, suffix };
}
