import type { SignedInDevice, WrappedKeys } from '../../src/core/formats/wire/accounts';

export interface Account {
  id: string;
  email: string;
  loginHash: string;
  proofHash: string;
  keys: WrappedKeys;
}

export interface LoginChange {
  loginHash: string;
  byPassword: string;
  /** A new hash ends every session but this one. */
  keepSessionId: string;
}

export interface AccountStore {
  /** False when the id or the address is taken. */
  add(account: Account, trialEndsAt: Date): Promise<boolean>;
  byId(id: string): Promise<Account | undefined>;
  byEmail(email: string): Promise<Account | undefined>;
  /** False when the login has changed since `account` was read. */
  changeLogin(account: Account, change: LoginChange): Promise<boolean>;
  changeRecoveryKey(id: string, byRecoveryKey: string): Promise<void>;
  /** Ends its sessions and its reset code. False when the address is taken. */
  changeEmail(id: string, email: string): Promise<boolean>;
}

export interface Session {
  notaryId: string;
  id: string;
  client: SignedInDevice['client'];
  deviceName: string;
  /** Whether it has shown the owner proof. */
  proven: boolean;
  createdAt: Date;
  lastSeenAt: Date;
  expiresAt: Date;
}

export type SessionKey = Pick<Session, 'notaryId' | 'id'>;

export interface SessionStore {
  /** False when the login is no longer `loginHash`. Clears away the notary's expired sessions. */
  add(session: Session, tokenHash: string, loginHash: string): Promise<boolean>;
  byToken(tokenHash: string): Promise<Session | undefined>;
  ofNotary(notaryId: string): Promise<Session[]>;
  renew(session: SessionKey, lastSeenAt: Date, expiresAt: Date): Promise<void>;
  markProven(session: SessionKey): Promise<void>;
  remove(session: SessionKey): Promise<void>;
}

export interface ResetCode {
  codeHash: string;
  expiresAt: Date;
  tries: number;
}

export interface ResetCodeStore {
  /** Replaces any earlier code. */
  put(notaryId: string, codeHash: string, expiresAt: Date): Promise<void>;
  /** The code, with this try counted. */
  countTry(notaryId: string): Promise<ResetCode | undefined>;
  /** Sets the login and ends every session. False when the code was used or replaced. */
  redeem(notaryId: string, codeHash: string, loginHash: string): Promise<boolean>;
}
