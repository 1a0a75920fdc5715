import { randomUUID } from 'node:crypto';

import { quickCryptography } from '../../../../dev/node/cryptography';
import { nodeDevice } from '../../../../dev/node/devices';
import { SAMPLE_COMMISSION, sampleEntry } from '../../../../dev/samples/entries';
import { startScratchServer } from '../../../../dev/server/start';
import { createAccount, sessionOf } from '../account';
import { readSavedAccount, saveAccount } from '../saved-account';
import { saveCommission } from '../setup';
import { interruptible } from './interruptions';

export const PASSWORD = 'copper lantern orchard mule';
export const NEW_PASSWORD = 'velvet harbor quince drum';

export const newEmail = () => `${randomUUID()}@example.com`;

class Phone {
  constructor(url, deviceName) {
    this.device = nodeDevice({ server: url, cryptography: quickCryptography, deviceName });
  }

  get state() {
    return this.account.state.getState();
  }
  get session() {
    return sessionOf(this.account);
  }
  get status() {
    return this.session.status.getState();
  }
  get journal() {
    return this.session.journal;
  }

  async launch() {
    await this.account?.close();
    const { ports, interrupt } = interruptible(this.device);
    this.interrupt = interrupt;
    this.account = createAccount(ports);
    await this.account.start();
    return this;
  }

  async record(lastName) {
    const options = { id: randomUUID(), signers: [{ lastName }], documents: ['Deed'], thumbprints: false };
    return this.journal.submit(await sampleEntry(this.journal, 1, options));
  }

  async sync() {
    await this.journal.sync.now();
    await this.session.syncKeys();
  }

  /** The last name on each entry after a sync, newest first. */
  async names() {
    await this.sync();
    const { items } = await this.journal.summaries({}, { limit: 50, order: 'newest' });
    return items.map(({ signerNames }) => signerNames[0].split(' ').at(-1));
  }

  /** As when the key that signed it has been withdrawn. */
  async spoilSnapshot() {
    const saved = await readSavedAccount(this.device.secrets);
    saved.details.snapshot.text += ' ';
    await saveAccount(this.device.secrets, saved);
    await this.launch();
  }

  async newRecoveryKey() {
    const key = await this.session.proposeRecoveryKey();
    await this.session.confirmRecoveryKey(key);
    return key;
  }
}

/** The real server for one test file, and phones that talk to it. */
export function phonesAndServer(options) {
  const phones = [];
  const world = {
    server: undefined,

    newPhone(deviceName) {
      phones.push(new Phone(world.server.url, deviceName));
      return phones.at(-1).launch();
    },

    /** Has finished Setup, and has one synced entry, for a signer named First. */
    async newNotary() {
      const [phone, email] = [await world.newPhone(), newEmail()];
      await phone.account.signUp(email, PASSWORD);
      await saveCommission(phone.journal, SAMPLE_COMMISSION);
      const recoveryKey = await phone.newRecoveryKey();
      await phone.record('First');
      await phone.sync();
      return { phone, email, recoveryKey, notaryId: phone.journal.notaryId };
    },

    async signedIn(email, password = PASSWORD, deviceName) {
      const phone = await world.newPhone(deviceName);
      await phone.account.signIn(email, password);
      return phone;
    },

    mailsTo: (email) => world.server.mails.filter(({ to }) => to === email),

    lastCodeTo: (email) => /\d{8}/.exec(world.mailsTo(email).at(-1).text)[0],

    async mailedCode(phone, email) {
      await phone.account.requestReset(email);
      return world.lastCodeTo(email);
    },

    async reset(phone, email, password = NEW_PASSWORD) {
      await phone.account.resetPassword(email, await world.mailedCode(phone, email), password);
      return phone;
    },
  };

  beforeAll(async () => void (world.server = await startScratchServer(options)));
  afterAll(() => world.server.stop());
  afterEach(() =>
    Promise.all(phones.splice(0).map(({ account, device }) => account.close().then(device.discard))),
  );
  return world;
}
