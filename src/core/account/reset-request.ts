import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

import { readEmail } from './credentials';
import type { AccountPorts } from './ports';
import { CODE_MINUTES } from '../formats/wire/accounts';
import { createApi } from '../sync/api/api';

// Remembered because the system may close the app while the notary reads their mail.
const SECRET_NAME = 'reset-request';

const request = z.object({ email: z.string(), until: z.number() });

export async function requestReset(
  { transport, secrets, clock }: AccountPorts,
  typed: string,
): Promise<void> {
  const email = readEmail(typed);
  await createApi(transport).send('POST', '/auth/reset', { body: { email } });
  const until = clock.now().getTime() + CODE_MINUTES * millisecondsInMinute;
  await secrets.write(SECRET_NAME, JSON.stringify({ email, until })).catch(() => undefined);
}

export async function resetAwaited({ secrets, clock }: AccountPorts): Promise<string | null> {
  const { data } = request.safeParse(JSON.parse((await secrets.read(SECRET_NAME)) ?? 'null'));
  return data && data.until > clock.now().getTime() ? data.email : null;
}

export const forgetReset = ({ secrets }: Pick<AccountPorts, 'secrets'>): Promise<void> =>
  secrets.remove(SECRET_NAME).catch(() => undefined);
