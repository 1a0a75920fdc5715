import {
  checkInRequest,
  deletionRequest,
  emailChange,
  emailCodeRequest,
  emailConfirmation,
  keyChange,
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
import { createAddresses } from './addresses';
import { createCodes } from './codes';
import { createDeletion } from './deletion';
import { createKeyChanges } from './keys';
import { createPasswordCheck } from './password-check';
import { createResets } from './resets';
import type { Sessions } from './sessions';
import { createSnapshots } from './snapshots';

export function addAccountRoutes(routes: Routes, services: Services, sessions: Sessions): void {
  const { forAnyone, forSession, forOwner } = routes;
  const passwords = createPasswordCheck(services);
  const codes = createCodes(services);
  const resets = createResets(services, sessions, passwords, codes);
  const accounts = createAccounts(services, sessions, passwords, resets);
  const keys = createKeyChanges(services, sessions, passwords);
  const addresses = createAddresses(services, sessions, passwords, codes);
  const deletion = createDeletion(services, sessions, passwords);
  const snapshots = createSnapshots(services);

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
  forAnyone('post', '/auth/check-in', ({ body }) => snapshots.checkIn(parse(checkInRequest, body)));

  forSession('post', '/auth/prove', ({ body }, session) =>
    sessions.prove(session, parse(proveRequest, body)),
  );
  forSession('post', '/auth/logout', (_request, session) => services.store.sessions.remove(session));
  forSession('get', '/account/keys', async (_request, session) => (await sessions.accountOf(session)).keys);
  forSession('delete', '/account', (_request, session) => deletion.abandon(session));

  forOwner('get', '/account', async (_request, session) =>
    snapshots.detailsOf(await sessions.accountOf(session)),
  );
  forOwner('put', '/account/password', ({ body }, session) =>
    keys.changePassword(session, parse(passwordChange, body)),
  );
  forOwner('put', '/account/recovery-key', ({ body }, session) =>
    keys.changeRecoveryKey(session, parse(recoveryKeyChange, body)),
  );
  forOwner('put', '/account/keys', ({ body }, session) => keys.replaceKeys(session, parse(keyChange, body)));
  forOwner(
    'post',
    '/account/email/code',
    ({ body }, session) => addresses.mailCode(session, parse(emailCodeRequest, body).email),
    { status: 202 },
  );
  forOwner('post', '/account/email/confirm', ({ body }, session) =>
    addresses.confirm(session, parse(emailConfirmation, body).code),
  );
  forOwner('put', '/account/email', ({ body }, session) =>
    addresses.change(session, parse(emailChange, body)),
  );
  forOwner('put', '/account/deletion', ({ body }, session) =>
    deletion.request(session, parse(deletionRequest, body).loginSecret),
  );
  forOwner('delete', '/account/deletion', (_request, session) => deletion.cancel(session));
  forOwner('get', '/sessions', async (_request, session) => ({ sessions: await sessions.devices(session) }));
  forOwner('delete', '/sessions/:id', ({ params }, session) =>
    sessions.revoke(session, parse(identified, params).id),
  );
}
