import type * as z from 'zod';

import { fromUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import { refusal, type RefusalCode } from '../../formats/wire/common';
import type { HttpReply, HttpRequest, Transport } from '../../ports/network';

const REPLY_TIMEOUT_MS = 30_000;
/** About 160 kbit/s: a weak signal must still get a large body through. */
const SLOWEST_BYTES_PER_MS = 20;

export const timeoutFor = (bytes: number, waitMs = REPLY_TIMEOUT_MS): number =>
  waitMs + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

/** No usable answer came, so the request may or may not have taken effect. */
export class UnreachableError extends ExplainedError {
  constructor() {
    super('Sealbook can’t be reached. Check your connection and try again.');
  }
}

export class RefusedError extends ExplainedError {
  constructor(
    readonly status: number,
    readonly body: z.infer<typeof refusal>,
  ) {
    super(body.message);
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): error is RefusedError =>
  error instanceof RefusedError && error.body.code === code;

interface Sending {
  query?: Record<string, string | number | undefined>;
  body?: object | Uint8Array;
  timeoutMs?: number;
}

export interface Api {
  /** Resolves to the reply's bytes. */
  send(method: HttpRequest['method'], path: string, sending?: Sending): Promise<Uint8Array>;
  json<Reply>(
    schema: z.ZodType<Reply>,
    method: HttpRequest['method'],
    path: string,
    sending?: Sending,
  ): Promise<Reply>;
}

/** Anything but Sealbook's own JSON, such as a Wi-Fi sign-in page, counts as no answer. */
function readJson<Reply>(schema: z.ZodType<Reply>, body: Uint8Array): Reply {
  try {
    return schema.parse(JSON.parse(fromUtf8(body)));
  } catch {
    throw new UnreachableError();
  }
}

function requestOf(
  method: HttpRequest['method'],
  path: string,
  sending: Sending,
  token?: string,
): HttpRequest {
  const { query = {}, timeoutMs } = sending;
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  ).toString();
  const body =
    sending.body instanceof Uint8Array ? sending.body : sending.body && JSON.stringify(sending.body);
  return {
    method,
    path: search ? `${path}?${search}` : path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && {
        'content-type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
      }),
    },
    body,
    timeoutMs: timeoutFor(body?.length ?? 0, timeoutMs),
  };
}

interface ApiSession {
  token(): string;
  /** Told the token that the server no longer accepts. */
  onEnded?(token: string): void;
}

export function createApi(transport: Transport, session?: ApiSession): Api {
  const send: Api['send'] = async (method, path, sending = {}) => {
    const token = session?.token();
    const reply: HttpReply = await transport(requestOf(method, path, sending, token)).catch(() => {
      throw new UnreachableError();
    });
    if (reply.status >= 200 && reply.status < 300) return reply.body;

    const error = new RefusedError(reply.status, readJson(refusal, reply.body));
    // A server restored from a backup can know a session and have forgotten its proof.
    const isOver = isRefusal(error, 'session_ended') || isRefusal(error, 'proof_needed');
    if (token && isOver) session?.onEnded?.(token);
    throw error;
  };
  return { send, json: async (schema, ...request) => readJson(schema, await send(...request)) };
}
