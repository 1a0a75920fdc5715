import type { Network } from './network';
import type { Phone } from './phone';
import type { Servers } from './servers';
import type { Count } from './tally';
import type { RecoveryKey } from '../../src/core/formats/encryption/recovery-key';
import type { EntryContent } from '../../src/core/model/entry';
import type { JournalEntry } from '../../src/core/model/source';
import type { Random } from '../samples/random';

/** One notary with three phones, and all that they have been told is saved. */
export interface World {
  random: Random;
  count: Count;
  servers: Servers;
  network: Network;
  phones: Phone[];
  notaryId: string;
  email: string;
  /** Each that the notary has saved, the newest first. */
  recoveryKeys: RecoveryKey[];
  /** A fourth phone, in other hands, and offline until it has been reported. */
  lost?: { phone: Phone; report?: { by: Phone; earlierEntries: number } };
  /** Each that the notary has chosen, the likeliest to work first. */
  passwords: string[];
  /** Each puts the server back as it once was. */
  backups: (() => Promise<void>)[];
  wasRolledBack?: boolean;
  /** No backup is taken meanwhile: one that lacked what only a wiped phone held would be a true loss. */
  signingOut: number;
  /** Signed, with Submit still to come or cut off. */
  drafts: Map<Phone, EntryContent>;
  entries: { phone: Phone; entry: JournalEntry }[];
  /** `saved` stays false when the app was killed first. */
  corrections: { phone: Phone; entryId: string; text: string; saved: boolean }[];
  packageIds: string[];
  /** Photos' keys and drafts' notes. One is erased by a phone that held it, and deleted or replaced it. */
  written: { saved: string[]; erased: string[] };
}
