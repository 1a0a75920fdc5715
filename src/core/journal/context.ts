import type { Api } from '../api/api';
import type { Database } from '../database/database';
import type { JournalKeys } from '../encryption/keys';
import type { Clock } from '../ports/clock';
import type { Cryptography } from '../ports/cryptography';
import type { Tokenizer } from '../search/tokens';
import type { JournalTopic } from './journal';

/** What it takes to read a notary's journal from the server. */
export interface JournalAccess {
  api: Api;
  keys: JournalKeys;
  cryptography: Cryptography;
  notaryId: string;
}

/** What the parts of a journal on a phone share. */
export interface Store extends JournalAccess {
  database: Database;
  clock: Clock;
  tokens: Tokenizer;
  /** Called after a write: brings the sync status up to date and tells the screens. Never rejects. */
  changed(...topics: JournalTopic[]): Promise<void>;
}
