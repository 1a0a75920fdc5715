import { createPublicKey, verify } from 'node:crypto';

import type {
  AccountDetails,
  AccountSnapshot,
  CheckInReply,
  CheckInRequest,
} from '../../src/core/formats/wire/accounts';
import type { Services } from '../services';
import { addWithTrial } from './accounts';
import { changeAccount } from './change-account';
import { deletionDateFrom } from './deletion';
import { deletionMail } from './mails';
import { keyIdOf } from './sessions';
import type { Account } from './store';
import { publishedKeys } from '../signing/published-keys';

// Each phone keeps the account as the server last signed it. The signing key is not in the database, so
// after a restore from backup the server can still tell its own word from a lost phone's.

type Signed = Omit<Account, 'resetLoginHash' | 'displacedKeys'>;

const inputOf = (text: string) => Buffer.from(`sealbook/v2/account/${text}`);

function isSignedBy(publicKey: string, { text, signature }: AccountSnapshot): boolean {
  const x = Buffer.from(publicKey, 'hex').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(null, inputOf(text), key, Buffer.from(signature, 'base64'));
}

/**
 * Whoever first replaced a key has the account, since a lost phone can replace it again only on a server
 * that has forgotten the report. With the same keys, the later change stands.
 */
function outranks(one: Signed, other: Signed): boolean {
  const [ours, theirs] = [one, other].map(({ keysReplacedAt }) => [...keysReplacedAt, Infinity]) as [
    number[],
    number[],
  ];
  const parting = ours.findIndex((time, at) => time !== theirs[at]);
  return parting < 0 ? one.changedAt > other.changedAt : Number(ours[parting]) < Number(theirs[parting]);
}

export function createSnapshots(services: Services) {
  const {
    store: { accounts },
    signer,
    mailer,
    now,
  } = services;

  async function read(snapshot: AccountSnapshot): Promise<Signed | undefined> {
    const { keys } = await publishedKeys(services);
    return keys.some(({ publicKey }) => isSignedBy(publicKey, snapshot))
      ? JSON.parse(snapshot.text)
      : undefined;
  }

  const replaceWith = (signed: Signed) =>
    changeAccount(
      services,
      () => accounts.byId(signed.id),
      async (current) => {
        if (!outranks(signed, current)) return undefined;
        const holder = await accounts.byEmail(signed.email);
        // Entries may have been sent under the key that loses, so its wrappings are never thrown away.
        const isDisplaced = current.keysReplacedAt.some((time, at) => time !== signed.keysReplacedAt[at]);
        return {
          ...signed,
          ...(holder && holder.id !== signed.id && { email: current.email, emailConfirmed: false }),
          ...(isDisplaced && { displacedKeys: [...current.displacedKeys, current.keys] }),
          signOut: {},
        };
      },
    );

  async function putBack({ deleteAt, ...rest }: Signed): Promise<void> {
    // The notary may have called the deletion off since, so its wait starts again.
    const signed = { ...rest, deleteAt: deleteAt && deletionDateFrom(now()) };
    const found = await accounts.byId(signed.id);
    const isBack = await (found
      ? replaceWith(signed)
      : addWithTrial(services, { ...signed, resetLoginHash: null, displacedKeys: [] }));
    if (isBack && signed.deleteAt) mailer.send(deletionMail(signed.email, signed.deleteAt));
  }

  return {
    detailsOf({ resetLoginHash: _unsigned, displacedKeys, ...signed }: Account): AccountDetails {
      const { email, keys, emailConfirmed, deleteAt, changedAt } = signed;
      const text = JSON.stringify(signed);
      const snapshot = { text, signature: signer.signBytes(inputOf(text)).toString('base64') };
      return { email, keys, displacedKeys, emailConfirmed, deleteAt, changedAt, snapshot };
    },

    async checkIn({ notaryId, snapshot }: CheckInRequest): Promise<CheckInReply> {
      const closedAt = await accounts.closedAt(notaryId);
      const signed = snapshot && (await read(snapshot));
      if (signed?.id === notaryId && signed.changedAt > (closedAt?.getTime() ?? -1)) await putBack(signed);

      const account = await accounts.byId(notaryId);
      return account ? { keyId: keyIdOf(account), deleted: false } : { keyId: null, deleted: !!closedAt };
    },
  };
}
