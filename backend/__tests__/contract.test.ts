import { accountContract } from './contract/accounts';
import { deletionContract } from './contract/deletion';
import { itemContract } from './contract/items';
import { ledgerContract } from './contract/ledger';
import { mediaContract } from './contract/media';
import { resetContract } from './contract/resets';
import { searchContract } from './contract/search';
import { sessionContract } from './contract/sessions';
import { settingContract } from './contract/settings';
import { subscriptionContract, verifyPurchase } from './contract/subscriptions';
import { startMemoryServer } from '../../dev/server/memory/start';
import { startScratchServer } from '../../dev/server/start';

describe.each([
  ['PostgreSQL', startScratchServer],
  ['memory', startMemoryServer],
])('the API on %s', (_store, start) => {
  let time = Date.parse('2031-03-07T12:00:00.120Z');
  const server = { now: () => new Date(time), passTime: (milliseconds) => (time += milliseconds) };

  beforeAll(async () => Object.assign(server, await start({ now: server.now, verifyPurchase })));
  afterAll(() => server.stop());

  describe('accounts', () => accountContract(server));
  describe('sessions', () => sessionContract(server));
  describe('password reset', () => resetContract(server));
  describe('deleting an account', () => deletionContract(server));
  describe('the ledger', () => ledgerContract(server));
  describe('images', () => mediaContract(server));
  describe('search', () => searchContract(server));
  describe('items', () => itemContract(server));
  describe('settings', () => settingContract(server));
  describe('subscriptions', () => subscriptionContract(server));
});
