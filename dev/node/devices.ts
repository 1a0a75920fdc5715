import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createStore } from 'zustand/vanilla';

import { settableClock, type SettableClock } from './clock';
import { nodeCryptography } from './cryptography';
import { sqlcipherFile } from './sqlite';
import type { Cryptography } from '../../src/core/ports/cryptography';
import type { AppPhase, Lifecycle } from '../../src/core/ports/lifecycle';
import type { NetworkState, Transport } from '../../src/core/ports/network';
import type { Secrets } from '../../src/core/ports/secrets';
import type { Sqlite } from '../../src/core/ports/sqlite';
import { fetchTransport } from '../../src/platform/transport';

/** All of a phone that the core needs, in Node. It outlives the app: open it again to relaunch. */
export interface NodeDevice {
  deviceName: string;
  cryptography: Cryptography;
  clock: SettableClock;
  sqlite: Sqlite;
  databasePath: string;
  secrets: Secrets & { stored: Map<string, string> };
  /** Fails while the network is off. */
  transport: Transport;
  network: NetworkState & { set(online: boolean): void };
  lifecycle: Lifecycle & { set(phase: AppPhase): void };
  /** Deletes its files. */
  discard(): void;
}

export interface DeviceOptions {
  /** The API's address, or a transport to it. Without one, no request is answered. */
  server?: string | Transport;
  cryptography?: Cryptography;
  deviceName?: string;
}

export function nodeDevice({
  server,
  cryptography = nodeCryptography,
  deviceName = 'Test phone',
}: DeviceOptions = {}): NodeDevice {
  const folder = mkdtempSync(join(tmpdir(), 'sealbook-phone-'));
  const databasePath = join(folder, 'journal.db');
  const send = typeof server === 'string' ? fetchTransport(server) : server;
  const online = createStore(() => true);
  const phase = createStore<AppPhase>(() => 'active');
  const stored = new Map<string, string>();

  return {
    deviceName,
    cryptography,
    clock: settableClock(),
    sqlite: sqlcipherFile(databasePath),
    databasePath,
    secrets: {
      stored,
      read: async (name) => stored.get(name) ?? null,
      write: async (name, value) => void stored.set(name, value),
      remove: async (name) => void stored.delete(name),
    },
    transport: (request) =>
      send && online.getState() ? send(request) : Promise.reject(new Error('No signal')),
    network: {
      set: (isOnline) => online.setState(isOnline),
      watch(listener) {
        listener(online.getState());
        return online.subscribe((isOnline) => listener(isOnline));
      },
    },
    lifecycle: {
      set: (next) => phase.setState(next),
      watch: (listener) => phase.subscribe((next) => listener(next)),
    },
    discard: () => rmSync(folder, { recursive: true, force: true }),
  };
}
