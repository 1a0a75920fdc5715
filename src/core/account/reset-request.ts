import { awaitedCode, codeSentTo, stillAwaitedAt } from './awaited-code';
import { readEmail } from './credentials';
import type { AccountPorts } from './ports';
import { createApi } from '../sync/api/api';

const SECRET_NAME = 'reset-request';

export async function requestReset(
  { transport, secrets, clock }: AccountPorts,
  typed: string,
): Promise<void> {
  const email = readEmail(typed);
  await createApi(transport).send('POST', '/auth/reset', { body: { email } });
  await secrets.write(SECRET_NAME, JSON.stringify(codeSentTo(email, clock))).catch(() => undefined);
}

export async function resetAwaited({ secrets, clock }: AccountPorts): Promise<string | null> {
  const text = await secrets.read(SECRET_NAME);
  return text && stillAwaitedAt(awaitedCode.parse(JSON.parse(text)), clock);
}

export const forgetReset = ({ secrets }: Pick<AccountPorts, 'secrets'>): Promise<void> =>
  secrets.remove(SECRET_NAME).catch(() => undefined);
