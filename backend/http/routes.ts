import type { Express, Request } from 'express';

import type { Sessions } from '../accounts/sessions';
import type { Session } from '../accounts/store';
import { Refusal } from '../refusal';
import { shareLoad, type Exchange, type RouteOptions } from './load';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type Answer<Caller> = (request: Request, caller: Caller) => ReturnType<Exchange['answer']>;

/** Each route names who may call it, and no body is read before the caller is admitted. */
export function createRoutes(app: Express, sessions: Sessions) {
  const { serveStranger, serveAccount } = shareLoad();

  const admitting =
    <Caller>(
      admit: (request: Request) => Promise<Caller>,
      serve: (exchange: Exchange, caller: Caller) => Promise<void>,
    ) =>
    (method: Method, path: string, answer: Answer<Caller>, options?: RouteOptions) => {
      app[method](path, async (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        const caller = await admit(request);
        await serve({ ...options, request, response, answer: () => answer(request, caller) }, caller);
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
    forAnyone: admitting(async () => undefined, serveStranger),
    forSession: admitting(sessionOf, serveAccount),
    /** A session that has shown the owner proof. A viewer's may only read. */
    forOwner: admitting(ownerOf, serveAccount),
  };
}

export type Routes = ReturnType<typeof createRoutes>;
