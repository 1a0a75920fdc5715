import { randomUUID } from 'node:crypto';

import { nodeDevice, type DeviceOptions, type NodeDevice } from './devices';
import { createAccount, sessionOf, type Account } from '../../src/core/account/account';
import type { Session } from '../../src/core/account/session';
import { saveCommission } from '../../src/core/account/setup';
import { formatRecoveryKey } from '../../src/core/formats/encryption/recovery-key';
import type { Commission } from '../../src/core/model/entry';
import type { Journal } from '../../src/core/model/journal';
import type { JournalEntry } from '../../src/core/model/source';
import {
  recordSamples,
  SAMPLE_COMMISSION,
  sampleEntry,
  type SampleJournal,
  type SampleOptions,
} from '../samples/entries';

export const SAMPLE_PASSWORD = 'copper lantern orchard mule';

interface Credentials {
  email: string;
  password: string;
}

type Server = NonNullable<DeviceOptions['server']>;
type PhoneOptions = Omit<DeviceOptions, 'server'>;

/** A notary signed in on a phone in Node. It syncs only when told to. */
export interface NotaryPhone extends Credentials {
  device: NodeDevice;
  account: Account;
  session: Session;
  journal: Journal;
  /** Submits one sample entry with its images, `at` a moment or now. */
  record(options?: SampleOptions & { at?: Date | string; seed?: number }): Promise<JournalEntry>;
  /** Submits varied entries over the last `days`. Of every 25, two have a signer named Specimen. */
  recordSamples(count: number, options?: Pick<SampleJournal, 'days' | 'seed'>): Promise<JournalEntry[]>;
  /** Rejects unless everything is synced. */
  sync(): Promise<void>;
  relaunch(): Promise<void>;
  /** Deletes the phone's files too. */
  close(): Promise<void>;
}

let lastSeed = 0;

async function phoneWith(
  device: NodeDevice,
  { email, password }: Credentials,
  enter: 'signUp' | 'signIn',
): Promise<NotaryPhone> {
  const account = createAccount(device);
  await account.start();
  await account[enter](email, password);
  const opened = () => ({ session: sessionOf(account), journal: sessionOf(account).journal });
  const { clock } = device;

  const phone: NotaryPhone = {
    ...{ email, password, device, account },
    ...opened(),
    async record({ at, seed = ++lastSeed, ...options } = {}) {
      if (at) clock.set(at);
      try {
        const appointmentAt = clock.now().toISOString();
        return await phone.journal.submit(
          await sampleEntry(phone.journal, seed, { id: randomUUID(), appointmentAt, ...options }),
        );
      } finally {
        if (at) clock.set();
      }
    },
    recordSamples: (count, options) =>
      recordSamples(phone.journal, { count, clock, seed: ++lastSeed, ...options }),
    async sync() {
      await phone.journal.sync.now();
      await phone.session.syncKeys();
      const { error } = phone.journal.sync.status.getState();
      if (error) throw new Error(`The phone did not sync: ${error}`);
    },
    async relaunch() {
      await account.close();
      await account.start();
      Object.assign(phone, opened());
    },
    close: () => account.close().finally(device.discard),
  };
  return phone;
}

interface NewNotary extends PhoneOptions, Partial<Credentials> {
  state?: string;
  commission?: Partial<Commission>;
}

/** Signs up, finishes Setup and syncs. The email is a new one unless it is given. */
export async function signUpNotary(
  server: Server,
  options: NewNotary = {},
): Promise<NotaryPhone & { recoveryKey: string }> {
  const { email = `notary-${randomUUID().slice(0, 13)}@example.com`, password = SAMPLE_PASSWORD } = options;
  const phone = await phoneWith(nodeDevice({ ...options, server }), { email, password }, 'signUp');
  const { state = SAMPLE_COMMISSION.state, commission } = options;
  await saveCommission(phone.journal, { ...SAMPLE_COMMISSION, state, ...commission });
  const recoveryKey = await phone.session.proposeRecoveryKey();
  await phone.session.confirmRecoveryKey(recoveryKey);
  await phone.sync();
  return Object.assign(phone, { recoveryKey: formatRecoveryKey(recoveryKey) });
}

/** Signs in on another phone, whose journal is empty until `sync`. */
export const signInNotary = (server: Server, credentials: Credentials, options: PhoneOptions = {}) =>
  phoneWith(nodeDevice({ ...options, server }), credentials, 'signIn');
