import { ExplainedError } from '../errors';
import { receipt, serverKeys, type ServerKeys } from '../ledger/chain';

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
export function parseReceiptCode(typed = ''): string | undefined {
  const code = typed.toLowerCase().replace(/[\s-]/g, '');
  if (code && !receipt.shape.link.safeParse(code).success) {
    throw new ExplainedError('A receipt code has 64 characters, each a digit or a letter from a to f.');
  }
  return code || undefined;
}
