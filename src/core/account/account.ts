import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ExplainedError } from '../errors';
import { credentialsOf, readCode } from './credentials';
import type { KeyChain } from './key-chain';
import { launch, launchFaultOf, type LaunchFault } from './launch';
import { endLeftoverSession } from './leftover-session';
import { logIn, logInByResetCode, logOut, type Login } from './login';
import { newCredentialsOf } from './new-password';
import type { AccountPorts } from './ports';
import { recoveryOf, type Recovery } from './recovery';
import { forgetReset, requestReset, resetAwaited } from './reset-request';
import type { SignedInAccount } from './saved-account';
import { openSession, type Session } from './session';
import { signIn, signInWithKeys } from './sign-in';
import { checkBackup, wipePhone } from './sign-out';
import { signUp, startAgain } from './sign-up';
import type { RecoveryKey } from '../formats/encryption/recovery-key';
import type { Watchable } from '../model/journal';

export type AccountState =
  | { status: 'starting' }
  | { status: 'failed'; fault: LaunchFault }
  /** `setAside`: a journal was found that this phone has no key for. */
  | { status: 'signed-out'; setAside?: boolean }
  /** A password was set by mail. It takes effect once the account key is found. */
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
  /** The address for which this phone asked for a code that is still good. */
  resetAwaited(): Promise<string | null>;
  /** Also works while the journal is open, which then stays open. A locked phone needs the recovery key too. */
  resetPassword(email: string, code: string, newPassword: string, recoveryKey?: RecoveryKey): Promise<void>;
  /** Wipes the phone once the server has confirmed that it holds everything, unless cancelled by then. */
  signOut(cancelled?: AbortSignal): Promise<void>;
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

  const recover = inTurn(async (login: Login, chain: KeyChain) => {
    requireSignedOut();
    await open(await signInWithKeys(ports, login, chain));
  });

  const restart = inTurn(async (login: Login) => {
    requireSignedOut();
    await enter(await startAgain(ports, login));
  });

  async function enter(login: Login): Promise<void> {
    await endLeftoverSession(ports);
    const account = await signIn(ports, login);
    if (account) return open(account);
    become({
      status: 'needs-key',
      recovery: recoveryOf(ports, login, recover, restart),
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
        if (!session) void endLeftoverSession(ports);
        become(
          session ? { status: 'open', session, justSignedIn: false } : { status: 'signed-out', setAside },
        );
      }, fail);
    }),
    signUp: inTurn(async (email, password) => {
      requireSignedOut();
      await enter(await signUp(ports, await newCredentialsOf(cryptography, email, password)));
    }),
    signIn: inTurn(async (email, password) => {
      requireSignedOut();
      await enter(await logIn(ports, await credentialsOf(cryptography, email, password)));
    }),
    requestReset: (email) => requestReset(ports, email),
    resetAwaited: () => resetAwaited(ports),
    resetPassword: inTurn(async (email, typedCode, newPassword, recoveryKey) => {
      const session = sessionIn(state.getState());
      if (!session) requireSignedOut();
      const code = readCode(typedCode);
      const credentials = await newCredentialsOf(cryptography, email, newPassword);
      const login = await logInByResetCode(ports, credentials, code);
      await (session ? session.adopt(login, recoveryKey) : enter(login));
      await forgetReset(ports);
    }),
    signOut: inTurn(async (cancelled) => {
      const session = sessionIn(state.getState());
      if (!session) return;
      const obstacle = await checkBackup(session);
      if (cancelled?.aborted) return;
      if (obstacle) throw new ExplainedError(obstacle);
      try {
        await close();
        await wipePhone(ports, session.email);
      } catch (error) {
        return fail(error);
      }
      become({ status: 'signed-out' });
      await endLeftoverSession(ports);
    }),
    close: inTurn(close),
  };
}
