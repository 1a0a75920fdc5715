import type { Clock } from '../ports/clock';
import type { Cryptography } from '../ports/cryptography';
import type { Lifecycle } from '../ports/lifecycle';
import type { NetworkState, Transport } from '../ports/network';
import type { Secrets } from '../ports/secrets';
import type { Sqlite } from '../ports/sqlite';

/** What signing in takes, on a phone or in the viewer. */
export interface SignInPorts {
  cryptography: Cryptography;
  clock: Clock;
  transport: Transport;
  deviceName: string;
}

export interface AccountPorts extends SignInPorts {
  secrets: Secrets;
  sqlite: Sqlite;
  network: NetworkState;
  lifecycle: Lifecycle;
}
