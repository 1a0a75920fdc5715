import { toHex } from '../../bytes';
import type { Cryptography } from '../../ports/cryptography';

export const hashOf = async (
  { cryptography }: { cryptography: Pick<Cryptography, 'sha256'> },
  bytes: Uint8Array,
): Promise<string> => toHex(await cryptography.sha256(bytes));
