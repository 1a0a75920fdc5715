import type { Database } from './database/database';
import type { Keyholder } from '../formats/encryption/keys';
import type { Edit } from '../formats/item';
import type { Tokenizer } from '../formats/search/tokens';
import type { JournalTopic } from '../model/journal';
import type { Clock } from '../ports/clock';

/** What the parts of a journal on a phone share. */
export interface Store extends Keyholder {
  database: Database;
  clock: Clock;
  tokens: Tokenizer;
  /** Names one save of items. */
  nextEdit(): Edit;
  /** Called after a write: brings the sync status up to date and tells the screens. Never rejects. */
  changed(...topics: JournalTopic[]): Promise<void>;
}
