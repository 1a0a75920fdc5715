import type { Express, Request, Response } from 'express';

import type { Sessions } from '../accounts/sessions';
import type { Session } from '../accounts/store';
import { Refusal } from '../refusal';
import { jsonBody, type BodyReader } from './bodies';

const smallJson = jsonBody(200_000);

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Resolves to JSON, to bytes, or to nothing for a 204. */
type Answer<Caller> = (request: Request, caller: Caller) => Promise<object | void>;

interface RouteOptions {
  status?: number;
  readBody?: BodyReader;
}

function send(response: Response, reply: object | void, status = reply ? 200 : 204) {
  response.status(status).send(reply);
}

/** Each route names who may call it, and no body is read before the caller is admitted. */
export function createRoutes(app: Express, sessions: Sessions) {
  const admitting =
    <Caller>(admit: (request: Request) => Promise<Caller>) =>
    (method: Method, path: string, answer: Answer<Caller>, options: RouteOptions = {}) => {
      const { status, readBody = smallJson } = options;
      app[method](path, async (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        const caller = await admit(request);
        await readBody(request, response);
        send(response, await answer(request, caller), status);
      });
    };

  const sessionOf = (request: Request) =>
    sessions.resume(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);

  async function ownerOf(request: Request): Promise<Session> {
    const session = await sessionOf(request);
    if (session.client === 'viewer' && !['GET', 'HEAD'].includes(request.method)) {
      throw new Refusal('read_only', 'The web viewer can’t change your journal. Use the app on your phone.');
    }
    if (!session.proven) throw new Refusal('proof_needed', 'Unlock your journal first.');
    return session;
  }

  return {
    forAnyone: admitting(async () => undefined),
    forSession: admitting(sessionOf),
    /** A session that has shown the owner proof. A viewer's may only read. */
    forOwner: admitting(ownerOf),
  };
}

export type Routes = ReturnType<typeof createRoutes>;
