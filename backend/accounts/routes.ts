import {
  loginRequest,
  passwordChange,
  proveRequest,
  recoveryKeyChange,
  resetConfirmation,
  resetRequest,
  signupRequest,
} from '../../src/core/formats/wire/accounts';
import { identified } from '../../src/core/formats/wire/common';
import { callerOf } from '../http/caller';
import type { Routes } from '../http/routes';
import { parse } from '../refusal';
import type { Services } from '../services';
import { createAccounts } from './accounts';
import { createPasswordCheck } from './password-check';
import { createResets } from './resets';
import type { Sessions } from './sessions';

export function addAccountRoutes(routes: Routes, services: Services, sessions: Sessions): void {
  const { forAnyone, forSession, forOwner } = routes;
  const passwords = createPasswordCheck(services);
  const accounts = createAccounts(services, sessions, passwords);
  const resets = createResets(services, sessions, passwords);

  forAnyone(
    'post',
    '/auth/signup',
    (request) => accounts.signUp(parse(signupRequest, request.body), callerOf(request)),
    { status: 201 },
  );
  forAnyone('post', '/auth/login', (request) =>
    accounts.signIn(parse(loginRequest, request.body), callerOf(request)),
  );
  forAnyone(
    'post',
    '/auth/reset',
    (request) => resets.request(parse(resetRequest, request.body).email, callerOf(request)),
    { status: 202 },
  );
  forAnyone('post', '/auth/reset/confirm', (request) =>
    resets.confirm(parse(resetConfirmation, request.body), callerOf(request)),
  );

  forSession('post', '/auth/prove', ({ body }, session) =>
    sessions.prove(session, parse(proveRequest, body).ownerProof),
  );
  forSession('post', '/auth/logout', (_request, session) => services.store.sessions.remove(session));
  forSession('get', '/account/keys', async (_request, session) => (await sessions.accountOf(session)).keys);

  forOwner('put', '/account/password', (request, session) =>
    accounts.changePassword(session, parse(passwordChange, request.body), callerOf(request)),
  );
  forOwner('put', '/account/recovery-key', ({ body }, session) =>
    accounts.changeRecoveryKey(session, parse(recoveryKeyChange, body).byRecoveryKey),
  );
  forOwner('get', '/sessions', async (_request, session) => ({ sessions: await sessions.devices(session) }));
  forOwner('delete', '/sessions/:id', ({ params }, { notaryId }) =>
    services.store.sessions.remove({ notaryId, id: parse(identified, params).id }),
  );
}
