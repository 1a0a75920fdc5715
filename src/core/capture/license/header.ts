const STANDARD_OPENING = '@\n\x1e\rANSI ';

// The control characters before the file type seldom survive a reader, so the search starts after them.
const NUMBERS = /^[^]{0,40}?(?:(?:ANSI|AMVA)\s*|(?=6360\d\d|6044\d\d))(\d{7,14})\s*/;
const DIRECTORY = /^(?:[A-Z]{2}\d{8})*?(DL|ID|EN)(?:(\d{4})(\d{4}))?(?:[A-Z]{2}\d{8})*/;
/** Quebec's gives an offset and a length with no type, and then its first element. */
const UNTYPED_DIRECTORY = /^[\d\s]*(?=D[A-D][A-Z])/;
const FIRST_ELEMENT = /(DL|ID|EN)?D[A-D][A-Z]/;

/** What an AAMVA barcode says of itself before its first data element. */
export interface Header {
  iin: number;
  /** DL, ID, or EN for an enhanced license. */
  subfileType?: string;
  /** The type of the issuer's own subfile, such as ZC for California's. */
  ownSubfile?: string;
  /** Everything from the first data element on. */
  body: string;
  /** How much of `body` the subfile claims, with its terminator. Many cards get it wrong. */
  claimedLength: number;
  /** The header is exactly as the standard has it, so the rest can be held to the standard too. */
  exact: boolean;
}

/** Undefined unless the barcode is AAMVA's and holds a license or ID subfile. */
export function readHeader(payload: string): Header | undefined {
  const [opening, digits] = NUMBERS.exec(payload) ?? [];
  if (!opening || !digits) return undefined;
  const rest = payload.slice(opening.length);
  const [directory, subfileType, offset, length] = DIRECTORY.exec(rest) ?? UNTYPED_DIRECTORY.exec(rest) ?? [];
  if (directory === undefined) return undefined;

  const directoryEnd = opening.length + directory.length;
  const first = FIRST_ELEMENT.exec(payload.slice(directoryEnd));
  const marker = first?.[1] ?? '';
  const bodyStart = first ? directoryEnd + first.index + marker.length : payload.length;
  // Cards from before the standard leave the 6 off the issuer's number.
  const numbers = digits.replace(/^360/, '6360');
  const ownSubfile = /Z[A-Z]/.exec(payload.slice(opening.length, bodyStart))?.[0];
  // Version 1 cards often leave the terminator off their last subfile.
  const terminated = Number(numbers.slice(6, 8)) > 1 || !!ownSubfile;
  return {
    iin: Number(numbers.slice(0, 6)),
    subfileType,
    ownSubfile,
    body: payload.slice(bodyStart),
    claimedLength: Number(length ?? 0) - marker.length,
    exact: terminated && payload.startsWith(STANDARD_OPENING) && Number(offset) === directoryEnd,
  };
}
