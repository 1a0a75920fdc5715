import { ExplainedError } from '../../errors';
import { receipt, serverKeys, type ServerKeys } from '../../formats/ledger/chain';
import { tidy, type Parsed } from '../../rules/typing/parsed';

export const SERVER_KEY_FILE = 'server-key.json';
export const SERVER_KEY_FILE_BYTES = 100_000;

export function parseServerKeys(text: string): ServerKeys {
  try {
    return serverKeys.parse(JSON.parse(text.trim()));
  } catch {
    throw new ExplainedError(`That key file is not a ${SERVER_KEY_FILE} saved from Sealbook.`);
  }
}

/** In any case and spacing. Blank is no code. */
export function parseReceiptCode(typed = ''): Parsed<string> {
  const code = tidy(typed)
    .toLowerCase()
    .replace(/^receipt code:?|[\s-]/g, '');
  if (!code || receipt.shape.link.safeParse(code).success) return { value: code || undefined };
  return { error: 'A receipt code has 64 characters, each a digit or a letter from a to f.' };
}
