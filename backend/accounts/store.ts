import type { SignedInDevice, WrappedKeys } from '../../src/core/formats/wire/accounts';

export interface Account {
  id: string;
  email: string;
  emailConfirmed: boolean;
  loginHash: string;
  /** The login last set by mail. It signs in beside the other, and replaces it once its session is proven. */
  resetLoginHash: string | null;
  proofHash: string;
  keys: WrappedKeys;
  displacedKeys: WrappedKeys[];
  /** When each new account key came, in milliseconds. */
  keysReplacedAt: number[];
  deleteAt: string | null;
  /** In milliseconds, and greater after each change. */
  changedAt: number;
}

/** Ends the account's sessions but one, and its unused codes and any reset under way. */
export interface SignOut {
  except?: string;
}

export interface AccountStore {
  /** False when the id or the address is taken. */
  add(account: Account, trialEndsAt: Date): Promise<boolean>;
  byId(id: string): Promise<Account | undefined>;
  byEmail(email: string): Promise<Account | undefined>;
  /** `stale` when it has changed since `before` was read. Ignores `after.resetLoginHash`. */
  replace(before: Account, after: Account, signOut?: SignOut): Promise<'replaced' | 'stale' | 'email_taken'>;
  /** Those whose deletion was asked for: all, or the ones due by then. */
  awaitingDeletion(dueBy?: Date): Promise<Account[]>;
  /** Destroys its keys and sessions, and frees its address. False when it has changed since it was read. */
  close(account: Account, at: Date): Promise<boolean>;
  /** When an account with this id was last closed. */
  closedAt(id: string): Promise<Date | undefined>;
  /** Erases a bounded part of what closed accounts have stored. */
  eraseClosed(): Promise<void>;
  signEveryoneOut(): Promise<void>;
}

export interface Session {
  notaryId: string;
  id: string;
  client: SignedInDevice['client'];
  deviceName: string;
  /** Whether it has shown the owner proof. */
  proven: boolean;
  /** False until its token comes back, which that of a lost reply never does. */
  used: boolean;
  /** The login set by mail that it signed in with. */
  resetLoginHash: string | null;
  createdAt: Date;
  lastSeenAt: Date;
  expiresAt: Date;
}

export type SessionKey = Pick<Session, 'notaryId' | 'id'>;

export interface SessionStore {
  /** False when the login or the key has changed since `account` was read. Clears away its expired sessions. */
  add(session: Session, tokenHash: string, account: Account): Promise<boolean>;
  byToken(tokenHash: string): Promise<Session | undefined>;
  ofNotary(notaryId: string): Promise<Session[]>;
  /** Marks it used, too. */
  renew(session: SessionKey, lastSeenAt: Date, expiresAt: Date): Promise<void>;
  markProven(session: SessionKey): Promise<void>;
  remove(session: SessionKey): Promise<void>;
}

/** One code, in its two lengths. */
export interface MailedCode {
  notaryId: string;
  shortHash: string;
  longHash: string;
  expiresAt: Date;
}

export interface CodeStore {
  /** Clears away the notary's expired codes. */
  add(code: MailedCode, now: Date): Promise<void>;
  /** By either hash, used or not. */
  find(notaryId: string, hash: string): Promise<MailedCode | undefined>;
  /** Sets the account's `resetLoginHash`. False when the code was used. */
  redeem(code: MailedCode, resetLoginHash: string): Promise<boolean>;
}
