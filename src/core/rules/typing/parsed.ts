/**
 * What typed text means, or a message that names what is wrong with it. Blank text has no value. Text that
 * could mean several has none either, but `readings` to ask the notary about.
 */
export type Parsed<Value> =
  | { value: Value | undefined; error?: undefined; readings?: undefined }
  | { value?: undefined; error: string; readings?: Value[] };

/** Folds what comes along in a paste, before text is read as a value. Text that is kept takes `cleanLine`. */
export const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
