import type { Keyholder } from '../formats/encryption/keys';
import type { Store } from '../store/store';
import type { Api } from './api/api';
import type { RightOfWay } from './right-of-way';

/** What it takes to read a notary's journal from the server. */
export interface JournalAccess extends Keyholder {
  api: Api;
}

/** A phone's store, and the server that it syncs with. */
export interface SyncedStore extends Store, JournalAccess {
  rightOfWay: RightOfWay;
}
