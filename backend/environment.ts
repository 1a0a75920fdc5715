import * as z from 'zod';

const wanting = (what: string) => ({
  error: ({ input }: { input?: unknown }) =>
    `${input === undefined ? 'is not set' : 'is not valid'}: ${what}.`,
});

/** A password with a bare / or # would be read as a host and a path, and then quoted as such. */
const PASSWORD_SPILLS = /^\w+:\/\/[^/#?]*[/#][^?]*@/;

function address(protocol: RegExp, example: string) {
  const advice = wanting(`give it as ${example}, with any symbols in the password percent-encoded`);
  return z.url({ protocol, abort: true, ...advice }).refine((url) => !PASSWORD_SPILLS.test(url), advice);
}

const PORT = wanting('give a number from 0 to 65535');
const SIGNING_KEY = wanting('give the 64 hex digits that “npm run operator new-key” prints');
const PROXIES = wanting('give addresses or CIDR ranges, with commas between');
const proxy = z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const serverVariables = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST:PORT/NAME'),
  SMTP_URL: address(/^smtps?$/, 'smtps://USER:PASSWORD@HOST:PORT'),
  SIGNING_KEY: z.string(SIGNING_KEY).regex(/^[0-9a-f]{64}$/i, SIGNING_KEY),
  MAIL_FROM: z.string().includes('@', wanting('give an email address')).optional(),
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65_535, PORT).default(4000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((list) => list.every((each) => proxy.safeParse(each).success), PROXIES)
    .optional(),
});

export const operatorVariables = serverVariables.pick({ DATABASE_URL: true });

/** An empty variable counts as not set. The error names every one at fault, and quotes none. */
export function readEnvironment<Variables>(schema: z.ZodType<Variables>): Variables {
  const given = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join(' '));
}
