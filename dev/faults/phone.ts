import type { Network } from './network';
import type { Count } from './tally';
import { createAccount, sessionIn, type Account } from '../../src/core/account/account';
import { keepInSync } from '../../src/core/account/keep-in-sync';
import type { AccountPorts } from '../../src/core/account/ports';
import type { Session } from '../../src/core/account/session';
import { quickCryptography } from '../node/cryptography';
import { nodeDevice, type NodeDevice } from '../node/devices';

export interface Phone {
  device: NodeDevice;
  /** Undefined while the app is not running. */
  account?: Account;
  wasDamaged?: boolean;
  session(): Session | undefined;
  launch(): Promise<void>;
  /** A step is one SQL statement, one write to secure storage, one file operation or one request. */
  killAfter(steps: number): void;
}

/** The device as one run of the app sees it. Once `isDue`, nothing that the run does has any effect. */
function killable(device: NodeDevice, isDue: () => boolean): AccountPorts {
  let isDead = false;
  const closeFiles: (() => Promise<void>)[] = [];

  const step =
    <Inputs extends unknown[], Result>(work: (...inputs: Inputs) => Promise<Result>) =>
    (...inputs: Inputs): Promise<Result> => {
      if (!isDead && !isDue()) return work(...inputs);
      isDead = true;
      for (const close of closeFiles) void close();
      return Promise.reject(new Error('Killed'));
    };

  const { secrets, sqlite } = device;
  const open = step(async (key: Uint8Array, aside?: string) => {
    const { query, close } = await sqlite.open(key, aside);
    closeFiles.push(close);
    // A killed app loses nothing that the system has buffered, so waiting for the disk would show nothing.
    const unsynced: typeof query = (sql, values) =>
      query(sql.startsWith('pragma synchronous') ? 'pragma synchronous = off' : sql, values);
    return { query: step(unsynced), close };
  });
  return {
    ...device,
    transport: step(device.transport),
    secrets: { read: secrets.read, write: step(secrets.write), remove: step(secrets.remove) },
    sqlite: { exists: sqlite.exists, open, setAside: step(sqlite.setAside), erase: step(sqlite.erase) },
  };
}

/** A phone that syncs by itself, as the app does. */
export function createPhone(deviceName: string, network: Network, count: Count): Phone {
  const device = nodeDevice({
    deviceName,
    server: network.transport,
    cryptography: {
      ...quickCryptography,
      argon2id: (...inputs) => network.track(quickCryptography.argon2id(...inputs)),
    },
  });
  device.clock.set(new Date());
  let stepsLeft = Infinity;

  function isDue() {
    if (stepsLeft-- > 0) return false;
    count('kills');
    phone.account = undefined;
    stepsLeft = Infinity;
    return true;
  }

  const phone: Phone = {
    device,
    session: () => phone.account && sessionIn(phone.account.state.getState()),
    killAfter: (steps) => void (stepsLeft = steps),
    launch() {
      phone.account = createAccount(killable(device, isDue));
      keepInSync(phone.account);
      return phone.account.start();
    },
  };
  return phone;
}
