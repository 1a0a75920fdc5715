import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ExplainedError } from '../errors';
import { credentialsOf, newCredentialsOf, readEmail, readResetCode } from './credentials';
import { launch, launchFaultOf, type LaunchFault } from './launch';
import { logIn, logInByResetCode, logOut, type Login } from './login';
import type { AccountPorts } from './ports';
import { recoveryOf, type Recovery } from './recovery';
import type { SignedInAccount } from './saved-account';
import { openSession, type Session } from './session';
import { signIn, signInWithKey } from './sign-in';
import { checkBackup, signOutObstacle, wipePhone } from './sign-out';
import { signUp } from './sign-up';
import type { AccountKey } from '../formats/encryption/keys';
import type { Watchable } from '../model/journal';
import { createApi } from '../sync/api/api';

export type AccountState =
  | { status: 'starting' }
  | { status: 'failed'; fault: LaunchFault }
  /** `setAside`: a journal was found that this phone has no key for. */
  | { status: 'signed-out'; setAside?: boolean }
  /** The password was reset, and the account key is not yet wrapped under the new one. */
  | { status: 'needs-key'; recovery: Recovery; cancel(): void }
  /** `justSignedIn`: opened with a password rather than at launch. */
  | { status: 'open'; session: Session; justSignedIn: boolean };

/** The whole life of an account on one phone. */
export interface Account {
  state: Watchable<AccountState>;
  /** Never rejects: a failure shows in `state`, and calling it again retries. */
  start(): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  requestReset(email: string): Promise<void>;
  /** Also works while the journal is open, which then stays open. */
  resetPassword(email: string, code: string, newPassword: string): Promise<void>;
  /** Wipes the phone, drafts included. Rejects while anything is unsynced. */
  signOut(): Promise<void>;
  close(): Promise<void>;
}

export function sessionIn(state: AccountState): Session | undefined {
  return state.status === 'open' ? state.session : undefined;
}

export function sessionOf(account: Account): Session {
  const state = account.state.getState();
  if (state.status !== 'open') throw new Error(`No journal is open: the account is ${state.status}.`);
  return state.session;
}

export function createAccount(ports: AccountPorts): Account {
  const { cryptography } = ports;
  const state = createStore<AccountState>(() => ({ status: 'starting' }));
  const become = (next: AccountState) => state.setState(next, true);
  const fail = (error: unknown) => become({ status: 'failed', fault: launchFaultOf(error) });

  const turns = new Mutex();
  const inTurn =
    <Inputs extends unknown[]>(operation: (...inputs: Inputs) => Promise<void>) =>
    (...inputs: Inputs) =>
      turns.runExclusive(() => operation(...inputs));

  /** Signing in replaces the saved keys, so it must never run over a journal that is, or may be, there. */
  function requireSignedOut() {
    const { status } = state.getState();
    if (status !== 'signed-out' && status !== 'needs-key')
      throw new ExplainedError('This phone already holds a journal. Sign out of it first.');
  }

  const open = (account: SignedInAccount) =>
    openSession(ports, account).then(
      (session) => become({ status: 'open', session, justSignedIn: true }),
      fail,
    );

  const recover = inTurn(async (login: Login, accountKey: AccountKey) => {
    requireSignedOut();
    await open(await signInWithKey(ports, login, accountKey));
  });

  async function enter(login: Login) {
    const account = await signIn(ports, login);
    if (account) return open(account);
    become({
      status: 'needs-key',
      recovery: recoveryOf(cryptography, login, recover),
      cancel: inTurn(async () => {
        if (state.getState().status !== 'needs-key') return;
        become({ status: 'signed-out' });
        void logOut(login.api);
      }),
    });
  }

  async function close() {
    const session = sessionIn(state.getState());
    become({ status: 'starting' });
    await session?.close();
  }

  return {
    state,
    start: inTurn(async () => {
      if (sessionIn(state.getState())) return;
      await launch(ports).then(({ session, setAside }) => {
        become(
          session ? { status: 'open', session, justSignedIn: false } : { status: 'signed-out', setAside },
        );
      }, fail);
    }),
    signUp: inTurn(async (email, password) => {
      requireSignedOut();
      await enter(await signUp(ports, email, password));
    }),
    signIn: inTurn(async (email, password) => {
      requireSignedOut();
      await enter(await logIn(ports, await credentialsOf(cryptography, email, password)));
    }),
    async requestReset(email) {
      await createApi(ports.transport).send('POST', '/auth/reset', { body: { email: readEmail(email) } });
    },
    resetPassword: inTurn(async (email, typedCode, newPassword) => {
      const session = sessionIn(state.getState());
      if (session?.email !== email) requireSignedOut();
      const code = readResetCode(typedCode);
      const login = await logInByResetCode(
        ports,
        await newCredentialsOf(cryptography, email, newPassword),
        code,
      );
      await (session ? session.adopt(login) : enter(login));
    }),
    signOut: inTurn(async () => {
      const session = sessionIn(state.getState());
      if (!session) return;
      await checkBackup(session);
      const obstacle = signOutObstacle(session);
      if (obstacle) throw new ExplainedError(obstacle);
      await close()
        .then(() => wipePhone(ports, session.email))
        .then(() => become({ status: 'signed-out' }), fail);
      void logOut(session.api);
    }),
    close: inTurn(close),
  };
}
